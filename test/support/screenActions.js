import { act, fireEvent, screen } from "@testing-library/react-native";

// Longer than any animation and shorter than any message.
const SETTLE_DURATION_MS = 400;
const SETTLE_ROUND_COUNT = 4;

// Runs `action`, then lets the resulting queries and animations finish. Requires fake timers.
export async function runAndSettle(action = () => {}) {
  await act(async () => action());
  // A render that ends one round can start the queries of the next.
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS / SETTLE_ROUND_COUNT));
  }
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  return pressButton(new RegExp(`^${name}, (tab|\\d)`));
}

export function fillField(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function setDate(label, date) {
  if (!screen.queryByLabelText(label)) await pressButton(`${label}, Add date`);
  await fillField(label, date);
}

export function setSwitch(name, isOn) {
  return runAndSettle(() => fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn));
}
