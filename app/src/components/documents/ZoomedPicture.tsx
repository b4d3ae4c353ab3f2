import { useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useColors } from '@theme';

export interface ZoomedPictureProps {
  uri: string;
  label: string;
  height: number;
  /** At 1 the whole picture fits. Beyond that it scrolls both ways. */
  zoom: number;
}

export function ZoomedPicture({ uri, label, height, zoom }: ZoomedPictureProps) {
  const [width, setWidth] = useState(0);
  const backgroundColor = useColors().tray;
  return (
    <View
      style={{ height, backgroundColor }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView nestedScrollEnabled scrollEnabled={zoom > 1}>
        <ScrollView horizontal scrollEnabled={zoom > 1}>
          <Image
            accessible
            role="img"
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: width * zoom, height: height * zoom }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}
