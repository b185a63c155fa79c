/* global jest */
exports.createWidget = (_name, layout) => ({
  layout,
  updateSnapshot: jest.fn(),
  updateTimeline: jest.fn(),
});
