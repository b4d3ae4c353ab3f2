const { createElement } = require('react');
const { View } = require('react-native');

/** The real drawer hides its two sides through animated props, which never reach a test's tree. */
exports.Drawer = ({ open, children, renderDrawerContent }) =>
  createElement(
    View,
    null,
    createElement(View, { 'aria-hidden': open }, children),
    renderDrawerContent(),
  );
