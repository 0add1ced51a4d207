const VIDEO_DURATION_MS = 1500;
const AUDIO_SAMPLE_RATE_HZ = 8000;
const WAV_HEADER_BYTES = 44;

/** Draws a pressure gauge on a pipe, with the needle at needleFraction (0..1) of its scale. */
function drawGauge(canvas, needleFraction) {
  const context = canvas.getContext("2d");
  const fillRectangle = (color, ...bounds) => {
    context.fillStyle = color;
    context.fillRect(...bounds);
  };
  const fillCircle = (color, radius) => {
    context.fillStyle = color;
    context.beginPath();
    context.arc(0, 0, radius, 0, 2 * Math.PI);
    context.fill();
  };
  const drawAtFraction = (fraction, color, ...bounds) => {
    context.save();
    context.rotate((fraction - 0.5) * 1.5 * Math.PI);
    fillRectangle(color, ...bounds);
    context.restore();
  };

  context.resetTransform();
  fillRectangle("#aab7c4", 0, 0, 960, 720);
  fillRectangle("#8f5a2c", 450, 460, 60, 120);
  fillRectangle("#b87333", 0, 560, 960, 90);
  fillRectangle("#d9995b", 0, 574, 960, 16);
  context.translate(480, 290);
  fillCircle("#343a40", 210);
  fillCircle("#f8f9fa", 188);
  for (let index = 0; index <= 10; index += 1) {
    drawAtFraction(
      index / 10,
      index > 7 ? "#c92a2a" : "#343a40",
      -4,
      -174,
      8,
      32,
    );
  }
  drawAtFraction(needleFraction, "#c92a2a", -5, -136, 10, 160);
  fillCircle("#343a40", 18);
}

function createGaugeCanvas() {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: 960,
    height: 720,
  });
  drawGauge(canvas, Math.random());
  return canvas;
}

async function capturePhoto() {
  const content = await new Promise((resolve) =>
    createGaugeCanvas().toBlob(resolve, "image/jpeg"),
  );
  return { name: "photo.jpg", mimeType: "image/jpeg", content };
}

async function captureVideo() {
  const canvas = createGaugeCanvas();
  const recorder = new MediaRecorder(canvas.captureStream(), {
    mimeType: "video/webm",
  });
  const timer = setInterval(
    () => drawGauge(canvas, 0.5 + Math.sin(Date.now() / 300) / 4),
    40,
  );
  recorder.start();
  setTimeout(() => recorder.stop(), VIDEO_DURATION_MS);
  const { data } = await new Promise((resolve) =>
    recorder.addEventListener("dataavailable", resolve),
  );
  clearInterval(timer);
  return {
    name: "video.webm",
    mimeType: "video/webm",
    content: data,
    durationMs: VIDEO_DURATION_MS,
  };
}

/** Synthesizes a quiet tone as an 8-bit mono WAV file. */
function captureAudio({ durationMs }) {
  const sampleCount = Math.ceil((durationMs / 1000) * AUDIO_SAMPLE_RATE_HZ);
  const samples = Uint8Array.from(
    { length: sampleCount },
    (_, index) =>
      128 + 12 * Math.sin((2 * Math.PI * 330 * index) / AUDIO_SAMPLE_RATE_HZ),
  );
  const content = new Blob([
    "RIFF",
    Uint32Array.of(WAV_HEADER_BYTES - 8 + sampleCount),
    "WAVEfmt ",
    Uint32Array.of(16), // Format chunk size
    Uint16Array.of(1, 1), // PCM, channel count
    Uint32Array.of(AUDIO_SAMPLE_RATE_HZ, AUDIO_SAMPLE_RATE_HZ), // Sample rate, byte rate
    Uint16Array.of(1, 8), // Block alignment, bits per sample
    "data",
    Uint32Array.of(sampleCount),
    samples,
  ]);
  return { name: "voice.wav", mimeType: "audio/wav", content, durationMs };
}

const CAPTURERS_BY_KIND = {
  photo: capturePhoto,
  video: captureVideo,
  audio: captureAudio,
};

/** Generates playable media in place of the camera and the microphone. */
export default function captureMedia(kind, options) {
  return CAPTURERS_BY_KIND[kind](options);
}
