import { StyleSheet } from 'react-native';
import NATIVE_STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const TEXT_CONTAINERS = ['Text', 'TextInput'];
// The roles that the app uses. Add one only if React Native's `Role` type has it.
const NATIVE_ROLES = [
  ...['alert', 'button', 'checkbox', 'dialog', 'group', 'heading', 'img', 'link', 'list'],
  ...['listitem', 'log', 'none', 'progressbar', 'radio', 'radiogroup', 'status', 'switch'],
  ...['tab', 'tablist'],
];

/** Lists what a browser accepts in a rendered tree and a phone does not. `node` is from `toJSON()`. */
export function findWebOnlyUsage(node, parentType) {
  if (Array.isArray(node)) return node.flatMap((child) => findWebOnlyUsage(child, parentType));
  if (!node) return [];
  if (typeof node === 'string') {
    return TEXT_CONTAINERS.includes(parentType) ? [] : [`text "${node}" in <${parentType}>`];
  }
  const { type, props, children } = node;
  const problems = Object.keys(StyleSheet.flatten(props.style) ?? {})
    .filter((property) => !(property in NATIVE_STYLE_ATTRIBUTES))
    .map((property) => `style "${property}" on <${type}>`);
  if (props.role && !NATIVE_ROLES.includes(props.role))
    problems.push(`role "${props.role}" on <${type}>`);
  if (/^[a-z]/.test(type)) problems.push(`HTML element <${type}>`);
  return [...problems, ...findWebOnlyUsage(children, type)];
}
