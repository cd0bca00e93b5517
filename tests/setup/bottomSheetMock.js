const { createElement, Fragment, useImperativeHandle, useRef, useState } = require('react');

/** Unlike the library's mock, this one shows its content only between `present` and `dismiss`. */
function BottomSheetModal({ ref, children, footerComponent, onDismiss }) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresentedRef = useRef(false);

  function present() {
    isPresentedRef.current = true;
    setIsVisible(true);
  }

  function dismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    setIsVisible(false);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss, forceClose: dismiss }));

  if (!isVisible) return null;
  return createElement(Fragment, null, children, footerComponent && createElement(footerComponent));
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetFooter: ({ children }) => children,
};
