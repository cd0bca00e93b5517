function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function isHidden(node) {
  if (!node) return false;
  const { accessibilityElementsHidden, importantForAccessibility } = node.props;
  return (
    accessibilityElementsHidden ||
    node.props['aria-hidden'] ||
    importantForAccessibility === 'no-hide-descendants' ||
    isHidden(node.parent)
  );
}

function isControl({ type, props }) {
  if (typeof type !== 'string' || props.accessible === false) return false;
  // Pressable and the Touchable components put `onClick` on their host view.
  return type === 'TextInput' || type === 'RCTSwitch' || Boolean(props.onClick ?? props.onPress);
}

function listMissingAttributes(node) {
  const { type, props } = node;
  const isInput = type === 'TextInput';
  const role = isInput || (props.accessibilityRole ?? props.role);
  const label =
    props.accessibilityLabel ?? props['aria-label'] ?? (isInput ? '' : getTextContent(node));
  // An icon font's glyphs are private-use characters, which a screen reader cannot speak.
  const hasLabel = /[\p{L}\p{N}]/u.test(label);
  return [!role && 'role', !hasLabel && 'label'].filter(Boolean);
}

function getComponentPath(node) {
  const names = [];
  for (let ancestor = node; ancestor && names.length < 6; ancestor = ancestor.parent) {
    const name = ancestor.type.displayName ?? ancestor.type.name;
    if (name && name !== 'View') names.unshift(name);
  }
  return names.join(' > ');
}

/** Throws when a pressable, switch or text input under `root` has no role or no label. */
export function expectLabelledControls(root) {
  const violations = root
    .findAll(isControl)
    .filter((node) => !isHidden(node))
    .flatMap((node) =>
      listMissingAttributes(node).map(
        (attribute) => `${getComponentPath(node)} "${getTextContent(node)}" has no ${attribute}`,
      ),
    );
  if (violations.length > 0) throw new Error(`Inaccessible controls:\n${violations.join('\n')}`);
}
