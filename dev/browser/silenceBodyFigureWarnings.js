// react-native-body-highlighter passes touch and accessibility props to SVG elements. They are valid
// on a phone, but React DOM reports each one as an unknown attribute.
const SILENCED_PROP_PATTERN = /^(onStartShouldSetResponder|onResponder\w+|accessible)$/;

export function silenceBodyFigureWarnings() {
  const logError = console.error;
  console.error = (format, ...values) => {
    if (!values.some((value) => SILENCED_PROP_PATTERN.test(String(value))))
      logError(format, ...values);
  };
}
