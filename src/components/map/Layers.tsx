import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GoogleMap } from './google/GoogleMap';
import { useGoogle } from './google/useGoogle';
import { MapButtons } from './MapButtons';
import { PlainMap } from './plain/PlainMap';
import type { RendererProps } from './renderer';
import { ScaleBar } from './ScaleBar';
import { zoomed } from './scene/viewport';

interface Props extends RendererProps {
  onFit(): void;
  onLocate?: () => void;
}

/** What Google's map draws while it is covered. */
const BARE: Partial<RendererProps> = {
  scene: { outlines: [], marks: [], labels: [] },
  lines: [],
  handles: [],
  fix: undefined,
};

/** An error in Google's code costs only its map, not the screen. */
class Contained extends Component<{ onError(): void; children: ReactNode }> {
  state = { hasFailed: false };
  static getDerivedStateFromError = () => ({ hasFailed: true });
  componentDidCatch() {
    this.props.onError();
  }
  render() {
    return (
      !this.state.hasFailed && <View style={StyleSheet.absoluteFill}>{this.props.children}</View>
    );
  }
}

/**
 * The renderers and their controls. The plain map covers Google's until that has its tiles, so
 * there is a map to use at once, and still one if the tiles never come.
 */
export function Layers({ onFit, onLocate, ...renderer }: Props) {
  const { view, onMove } = renderer;
  const google = useGoogle();
  return (
    <>
      {google.props && (
        <Contained onError={google.props.onFailure}>
          <GoogleMap {...renderer} {...google.props} {...(!google.isShowing && BARE)} />
        </Contained>
      )}
      {!google.isShowing && <PlainMap {...renderer} />}
      <ScaleBar camera={view} isRaised={google.isShowing} />
      <MapButtons
        zoomIn={() => onMove(zoomed(view, 1))}
        zoomOut={() => onMove(zoomed(view, -1))}
        fit={onFit}
        locate={onLocate}
        {...google.buttons}
      />
    </>
  );
}
