// Stands in for Fabric's UIManager: it keeps the tree that React commits, and sends events back into it.
// The calls are those of react-native/Libraries/ReactNative/FabricUIManager.js.

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA = {
  insets: { top: 24, left: 0, right: 0, bottom: 0 },
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
};

const TEXT_VIEWS = ['RCTText', 'RCTVirtualText'];

/**
 * @param {() => object} newObject Makes a plain object of the bundle's own realm.
 * @param {() => void} [onCommit]
 */
export function createFabric(newObject, onCommit) {
  /** By handle. A real node is opaque, and Worklets would try to copy one that has properties. */
  const nodes = new WeakMap();
  let root = [];
  let dispatch;
  const strayTexts = new Set();

  function handleFor(node) {
    const handle = newObject();
    nodes.set(handle, node);
    return handle;
  }

  function clone(handle, { props, keepsChildren }) {
    const node = nodes.get(handle);
    const children = keepsChildren ? [...node.children] : [];
    return handleFor({ ...node, props: { ...node.props, ...props }, children });
  }

  function append(children, parentName, handle) {
    const child = nodes.get(handle);
    if (child.name === 'RCTRawText' && !TEXT_VIEWS.includes(parentName))
      strayTexts.add(child.props.text);
    children.push(child);
  }

  const send = (node, type, payload) =>
    dispatch(node.fiber, type, { ...payload, target: node.tag });

  const manager = {
    createNode(tag, name, _rootTag, props, fiber) {
      const node = { tag, name, props, fiber, children: [] };
      if (name === 'RNCSafeAreaProvider')
        setTimeout(() => send(node, 'topInsetsChange', SAFE_AREA));
      return handleFor(node);
    },
    cloneNode: (handle) => clone(handle, { keepsChildren: true }),
    cloneNodeWithNewProps: (handle, props) => clone(handle, { props, keepsChildren: true }),
    cloneNodeWithNewChildren: (handle) => clone(handle, {}),
    cloneNodeWithNewChildrenAndProps: (handle, props) => clone(handle, { props }),
    appendChild: (parent, child) =>
      append(nodes.get(parent).children, nodes.get(parent).name, child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => append(set, 'root', child),
    completeRoot(_rootTag, set) {
      root = set;
      onCommit?.();
    },
    registerEventHandler: (handler) => (dispatch = handler),
    unstable_getCurrentEventPriority: null,
  };

  const flatten = (list) => list.flatMap((node) => [node, ...flatten(node.children)]);

  return {
    manager,
    strayTexts,
    views: () => flatten(root),
    textOf: (node) => flatten([node]).reduce((text, { props }) => text + (props?.text ?? ''), ''),

    /** A finger lands and lifts, through React Native's own responder system. */
    touch(node) {
      const finger = { identifier: 0, target: node.tag, pageX: 200, pageY: 400, timestamp: 1 };
      send(node, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
      send(node, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
    },
  };
}
