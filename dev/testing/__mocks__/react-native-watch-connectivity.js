/* global jest */
exports.updateApplicationContext = jest.fn();
exports.watchEvents = { addListener: jest.fn(() => () => {}) };
