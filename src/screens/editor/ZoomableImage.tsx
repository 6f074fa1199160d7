import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { TransferStrip } from '@/components/files/TransferStrip';
import { IconButton } from '@/components/IconButton';
import { Footer } from '@/components/screen/Footer';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { themedStyles } from '@/theme';

import { useZoom, type Size } from './useZoom';

const ZOOM_STEP = 2;

interface Props {
  uri: string;
  caption: string;
  name: string;
  onError: () => void;
}

export function ZoomableImage({ uri, caption, name, onError }: Props) {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [picture, setPicture] = useState<Size>();
  const { gesture, style, zoomBy } = useZoom(frame, picture ?? frame);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={styles.frame}
        >
          <Animated.View style={[styles.canvas, style]}>
            <Image
              accessible
              accessibilityLabel={name}
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              onLoad={({ source: { width, height } }) => setPicture({ width, height })}
              onError={onError}
              style={styles.picture}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Footer>
        <TransferStrip />
        <View style={styles.tools}>
          <Text color="muted" style={styles.fill}>
            {caption}
          </Text>
          <IconButton
            icon="remove"
            label={t('editor.image.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            label={t('editor.image.zoomIn')}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
      </Footer>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.well },
  fill: { flex: 1 },
  canvas: { flex: 1, pointerEvents: 'none' },
  // A picture is decoded at its layout's size. Twice the frame stays sharp when zoomed, while a
  // camera's full size can be more than Android will draw.
  picture: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  tools: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
