export function reportRoutes() {}
