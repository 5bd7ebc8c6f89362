import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { EmptyState } from './ui/EmptyState';
import { ThemeProvider, useTheme } from '../context/ThemeContext';

function ErrorScreen({ onReload }) {
  const { colors, isDark } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Every set you logged is still saved on this phone. Reload to continue."
        actionLabel="Reload"
        onAction={onReload}
      />
    </View>
  );
}

/** Sits outside the store, so its screen follows the system theme and not the theme setting. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ThemeProvider>
        <ErrorScreen onReload={() => this.setState({ hasError: false })} />
      </ThemeProvider>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SPACING.lg },
});
