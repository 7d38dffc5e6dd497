import { StyleSheet, type TextStyle } from 'react-native';

/** A style per token. The web compiles these once, and an inline style on every render. */
export function styleForEach<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}
