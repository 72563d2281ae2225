import type { ReactElement } from 'react';

import { GridLayer, MarkLayer } from '../../components/canvas/ShapeLayer';
import type { Drawing, Photo } from '../../domain/media/types';
import { StoredImage } from './StoredImage';

/** Fills its parent with the image at `path` and the photo's marks, which are drawn from their vectors. */
export function PhotoPicture({ photo, path }: { photo: Photo; path: string }): ReactElement {
  return (
    <>
      <StoredImage path={path} />
      {photo.marks.length > 0 && <MarkLayer width={photo.width} height={photo.height} marks={photo.marks} />}
    </>
  );
}

export function DrawingPicture({ drawing: { width, height, marks } }: { drawing: Drawing }): ReactElement {
  return (
    <>
      <GridLayer width={width} height={height} />
      <MarkLayer width={width} height={height} marks={marks} />
    </>
  );
}
