const PHOTO_WIDTH = 640;
const PHOTO_HEIGHT = 420;

const MOUNTAIN_LAYERS = [
  {
    color: '#7C6BB8',
    path: 'M0 310 L190 170 L262 112 L318 156 L376 104 L470 190 L640 300 V420 H0Z',
  },
  { color: '#4C7F73', path: 'M0 330 Q150 270 320 322 T640 312 V420 H0Z' },
  { color: '#2E5F4E', path: 'M0 380 Q220 330 400 376 T640 366 V420 H0Z' },
];

/** Draws the two peaks of Mount Tsukuba and returns the JPEG as a data URI. */
export function drawSamplePhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH;
  canvas.height = PHOTO_HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context.');

  const skyGradient = context.createLinearGradient(0, 0, 0, PHOTO_HEIGHT);
  skyGradient.addColorStop(0, '#8FB8F0');
  skyGradient.addColorStop(0.7, '#FFD9B8');
  context.fillStyle = skyGradient;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);

  for (const { color, path } of MOUNTAIN_LAYERS) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}
