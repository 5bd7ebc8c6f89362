import { TextField } from '../ui/TextField';

export function EmailField({ request, email, onChangeEmail, ...props }) {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      value={email}
      onChangeText={request.bindField('email', onChangeEmail)}
      error={request.errors.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
