import { useMemo } from 'react';
import {
  ColorShader,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
} from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { getSheetCamera } from '../../domain/material/sheet-camera';
import { getMaterialUniforms } from './material-uniforms';
import { getSheetEffect } from './sheet-effect';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Places the image in sheet space so that its crop covers the sheet. */
function ArtworkShader({ artwork, layout }) {
  if (!artwork) {
    return <ColorShader color="white" />;
  }
  const { image, crop } = artwork;
  const width = layout.width / crop.width;
  const height = layout.height / crop.height;
  const x = -layout.width / 2 - crop.x * width;
  const y = -layout.height / 2 - crop.y * height;
  return (
    <ImageShader
      image={image}
      fit="fill"
      rect={{ x, y, width, height }}
      tx="clamp"
      ty="clamp"
      sampling={SAMPLING}
    />
  );
}

/**
 * The printed sheet and its shadow, on a transparent ground.
 *
 * @param {object} props.layout the result of getSheetLayout
 * @param {object} props.artwork `{ front, back }`, each `{ image, crop }` or null
 * @param {object} props.pose a shared value that holds the pose of getSheetCamera
 */
export function MaterialScene({
  layout,
  paper,
  finishes,
  isBlackOnly,
  artwork,
  pose,
  pixelRatio,
}) {
  const materialUniforms = useMemo(
    () => getMaterialUniforms({ layout, paper, finishes, isBlackOnly }),
    [layout, paper, finishes, isBlackOnly],
  );
  const uniforms = useDerivedValue(() => ({
    ...materialUniforms,
    ...getSheetCamera(layout, pose.get()),
    pixelRatio,
  }));
  return (
    <Fill>
      <Shader source={getSheetEffect(paper.texture)} uniforms={uniforms}>
        <ArtworkShader artwork={artwork.front} layout={layout} />
        <ArtworkShader artwork={artwork.back} layout={layout} />
      </Shader>
    </Fill>
  );
}
