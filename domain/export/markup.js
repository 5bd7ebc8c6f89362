const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that returns `{ markup }`. It escapes every value except another `{ markup }`,
 * joins arrays, and omits null and false.
 */
export function markup(strings, ...values) {
  return {
    markup:
      strings[0] + values.map((value, index) => renderValue(value) + strings[index + 1]).join(''),
  };
}
