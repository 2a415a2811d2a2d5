export const sections = {
  add: 'Add section',
  emptyTitle: 'No sections yet',
  emptyMessage:
    'Split the shore into stretches that are easy to recognise, such as a cove or a pier. Every bag is logged to one of them.',
  inspectedCount_one: '{{count, number}} inspected',
  inspectedCount_other: '{{count, number}} inspected',
  noBags: 'No bags yet',
  reorder: 'Reorder',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  orderValue: '{{order, number}} of {{total, number}}',
};
