type Size = { width: number; height: number };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** A URI such as `photo-3000x4000.heic` gives the decoded size. A PDF cannot be decoded. */
function decodeSize(uri: string): Size {
  if (uri.includes('.pdf')) throw new Error(`cannot decode image: uri=${uri}`);
  const [, width = 1200, height = 1600] = uri.match(/(\d+)x(\d+)/) ?? [];
  return { width: Number(width), height: Number(height) };
}

function createImageRef({ width, height }: Size) {
  return {
    width,
    height,
    release() {},
    saveAsync: async ({ format, compress }: { format: string; compress: number }) => ({
      uri: `file:///cache/${width}x${height}-q${compress}.${format}`,
      width,
      height,
    }),
  };
}

/** Tracks only the size, and refuses a crop outside the image as the native module does. */
export const ImageManipulator = {
  manipulate(source: string | Size) {
    let size = typeof source === 'string' ? decodeSize(source) : source;
    const context = {
      rotate(degrees: number) {
        if (degrees % 180 !== 0) size = { width: size.height, height: size.width };
        return context;
      },
      crop({ originX, originY, width, height }: Size & { originX: number; originY: number }) {
        if (originX + width > size.width || originY + height > size.height)
          throw new Error('crop rectangle is outside the image');
        return context.resize({ width, height });
      },
      resize(nextSize: Size) {
        size = nextSize;
        return context;
      },
      renderAsync: async () => createImageRef(size),
      release() {},
    };
    return context;
  },
};
