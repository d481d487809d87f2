import { screen } from '@testing-library/react-native';
import * as dictionaries from '@/constants/i18n/en';
import openApi from '@/server/openapi.json';

const CONTROL_TYPE_PATTERN = /TextInput|Switch|Picker$/;
const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'link', 'radio', 'switch', 'tab'];

const RAW_VALUE_PATTERNS = [
  // A dictionary key, or a placeholder that got no value.
  new RegExp(`\\b(${Object.keys(dictionaries).join('|')})\\.\\w`),
  /\{\{/,
  // An identifier in snake_case.
  /[a-z]_[a-z\d]/,
  // An ISO 8601 date or timestamp.
  /\b\d{4}-\d\d-\d\d(T|\b)/,
  /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object /,
];

function listEnumValues(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return value.enum ?? Object.values(value).flatMap(listEnumValues);
}

const ENUM_VALUES = new Set(listEnumValues(openApi));

function isElement(node) {
  return typeof node !== 'string';
}

function isHidden({ props }) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants'
  );
}

/** Lists `node` and its descendants, without the subtrees whose root `isSkipped`. */
function listNodes(node, isSkipped = (_element) => false) {
  if (isElement(node) && isSkipped(node)) {
    return [];
  }
  return [node, ...(node.children ?? []).flatMap((child) => listNodes(child, isSkipped))];
}

/** Returns a text node's text, or an element's label. */
function getSpokenText(node): string {
  return isElement(node) ? (node.props['aria-label'] ?? node.props.accessibilityLabel ?? '') : node;
}

function getPlaceholder({ type, props }): string {
  return type === 'TextInput' ? (props.placeholder ?? '') : '';
}

function isControl({ type, props }) {
  const isInteractive =
    CONTROL_TYPE_PATTERN.test(type) ||
    CONTROL_ROLES.includes(props.role ?? props.accessibilityRole) ||
    Boolean(props.onClick ?? props.onPress);
  return isInteractive && props.accessible !== false;
}

/** An icon is a text too, so a name needs a letter or a digit. */
function hasAccessibleName(element) {
  return listNodes(element, isHidden).some((node) => /[\p{L}\d]/u.test(getSpokenText(node)));
}

/** Describes each control on screen that a screen reader would announce without a name. */
export function listUnnamedControls(): string[] {
  return listNodes(screen.toJSON(), isHidden)
    .filter((node) => isElement(node) && isControl(node) && !hasAccessibleName(node))
    .map(({ type, props }) => props.role ?? props.accessibilityRole ?? type);
}

/** Most enum values are also English words, so one counts only as a whole phrase. */
function hasRawValue(text: string) {
  return (
    RAW_VALUE_PATTERNS.some((pattern) => pattern.test(text)) ||
    text.split(/[·,،:]/).some((phrase) => ENUM_VALUES.has(phrase.trim()))
  );
}

/** Lists the texts, labels and placeholders on screen that show a value meant for programs. */
export function listRawValues(): string[] {
  return listNodes(screen.toJSON())
    .flatMap((node) => [getSpokenText(node), getPlaceholder(node)])
    .filter(hasRawValue);
}
