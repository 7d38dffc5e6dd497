export function importRoutes() {}
