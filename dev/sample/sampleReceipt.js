const WIDTH = 640;
const LINE_HEIGHT = 48;

// Draws `lines` as a till receipt and returns it as a picked file.
export function drawReceipt(lines) {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: WIDTH,
    height: (lines.length + 3) * LINE_HEIGHT,
  });
  const context = canvas.getContext("2d");
  context.fillStyle = "#F4F0E6";
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, { fillStyle: "#26221C", font: "28px monospace", textAlign: "center" });
  lines.forEach((line, index) => context.fillText(line, WIDTH / 2, (index + 2) * LINE_HEIGHT));
  return { path: canvas.toDataURL(), name: "Till receipt.png" };
}
