import sharp from 'sharp';

export const blankImage = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: '#ffb62e' } });

export const plainJpeg = () => blankImage().jpeg().toBuffer();
