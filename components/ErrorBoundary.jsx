import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, THEMES } from '../constants/tokens';
import { EmptyState } from './ui/EmptyState';

/** Works outside every provider: without a ThemeProvider the kit uses the dark theme. */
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
      <View style={styles.screen}>
        <StatusBar style="light" />
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Every set you logged is saved on this phone."
          actionLabel="Reload"
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SPACING.lg, backgroundColor: THEMES.dark.colors.background },
});
