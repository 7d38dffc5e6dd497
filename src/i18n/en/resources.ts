export const resources = {
  title: 'Resources',
  search: 'Search resources',
  all: 'All',
  add: 'Add resource',
  empty: 'No resources — add one',
  emptyHint: 'Blocks are planned onto your machines and crews.',
  status: { active: 'Active', inactive: 'Inactive' },
  form: {
    newTitle: 'New resource',
    editTitle: 'Edit resource',
    name: 'Name',
    type: 'Type',
    module: 'Module',
    status: 'Status',
    save: 'Save resource',
  },
  remove: {
    action: 'Delete resource',
    title: 'Delete {{name}}?',
    message: 'Its past work keeps its name.',
  },
} as const;
