/**
 * In a right-to-left layout a browser's horizontal scroll offsets start at the right and are
 * negative. `ScrollView.scrollTo` on a phone measures from the left, so this converts its offset.
 */
export function measureScrollFromLeft(): void {
  const scrollFromRight: (options: ScrollToOptions) => void = Element.prototype.scroll;
  Object.assign(Element.prototype, {
    scroll(this: Element, { left = 0, ...options }: ScrollToOptions): void {
      scrollFromRight.call(this, {
        ...options,
        left: left - (this.scrollWidth - this.clientWidth),
      });
    },
  });
}
