// React records a stack for each element in development, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock of Modal never calls `onDismiss`, which iOS does once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');

  function Modal(props) {
    const { visible = true, onDismiss } = props;
    const wasVisible = useRef(false);
    useEffect(() => {
      if (wasVisible.current && !visible) {
        onDismiss?.();
      }
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }

  return { __esModule: true, default: Modal };
});

// The library's own mock leaves out the handle, which holds a sheet's title and Close button.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = require('react');
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    default: ({ handleComponent, children }) =>
      createElement(Fragment, null, createElement(handleComponent), children),
  };
});
