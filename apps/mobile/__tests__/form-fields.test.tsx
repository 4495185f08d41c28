import { zodResolver } from '@hookform/resolvers/zod';
import { describeProblem } from '@mortgage-review/core';
import { typedAmount, typedDay, typedRate } from '@mortgage-review/core/schemas';
import { render } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import * as z from 'zod';

import { Button, Notice, SingleTaps } from '@/shared/ui';
import { AmountField, changedFields, DayField, RateField, typedIn, useSubmit } from '@/shared/ui/forms';

import cases from '../../../packages/core/test/cases/typed-input.json';
import { act, fireEvent, paste, press, screen, type } from './support';

const part = z.object({
  amount: typedAmount(z.number()),
  rate: typedRate(z.number()),
  day: typedDay(z.string()),
  hidden: z.string(),
});
const EMPTY = { amount: '', rate: '', day: '', hidden: '' };

function Parts({ send, opensOn = EMPTY }) {
  const form = useForm({
    resolver: zodResolver(z.object({ parts: z.array(part) })),
    defaultValues: { parts: [opensOn] },
  });
  const { submit, failure } = useSubmit(form, ({ parts }) => send(parts[0], form));
  return (
    <>
      <AmountField control={form.control} name="parts.0.amount" label="amount" />
      <RateField control={form.control} name="parts.0.rate" label="rate" />
      <DayField control={form.control} name="parts.0.day" label="day" />
      {failure && <Notice mood="error" text={`Form: ${failure}`} />}
      <Button label="Save" onPress={submit} />
    </>
  );
}

const save = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

describe.each([
  ['amount', cases.parseAmount, 'amount.unreadable'],
  ['rate', cases.parseRate, 'rate.unreadable'],
  ['day', cases.parseDate, 'date.unreadable'],
])('the %s field', (field, inputs, unreadable) => {
  function outcomeOf({ text, expected }) {
    if (expected === null && text !== '') return describeProblem(unreadable, 'en');
    return field === 'amount' && expected < 0 ? describeProblem('amount.negative', 'en') : expected;
  }

  // Typed key by key, wrongly grouped digits are regrouped before the user's eyes.
  test.each([
    ['pasted', paste, inputs],
    ['typed', type, inputs.filter(({ text }) => text !== '20 00 000')],
  ])('gives what was %s, or says what is wrong', async (_, enter, texts) => {
    let saved;
    render(<Parts send={async (values) => void (saved = values[field])} />);
    for (const input of texts) {
      await paste(field, '');
      await enter(field, input.text);
      await save();
      const outcome = screen.queryByRole('alert')?.props.children ?? saved;
      expect([input.text, outcome]).toEqual([input.text, outcomeOf(input)]);
    }
  });
});

test('an edit before the end is left as typed, since a phone would move the caret', async () => {
  render(<Parts opensOn={{ ...EMPTY, amount: '3 000' }} />);
  const field = screen.getByLabelText('amount');
  fireEvent(field, 'change', { nativeEvent: { text: '3 00', selection: { start: 2, end: 2 } } });
  await act(async () => fireEvent.changeText(field, '3 00'));
  expect(field.props.value).toBe('3 00');
  fireEvent(field, 'blur');
  expect(field.props.value).toBe('300');
});

test('a figure that is typed again is sent, and one that is only visited is not', async () => {
  let sent;
  const before = { amount: 5, rate: 4, day: null, hidden: '' };
  const send = async (after, form) => void (sent = changedFields(before, after, typedIn(form, 'parts.0')));
  render(<Parts opensOn={{ ...EMPTY, amount: '5', rate: '4,00' }} send={send} />);
  fireEvent(screen.getByLabelText('amount'), 'blur');
  await type('rate', '4,00');
  await save();
  expect(sent).toEqual({ rate: 4 });
});

test("the server's refusals show beside their fields, or else for the form, and VoiceOver hears them", async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  const fields = { 'parts.0.rate': 'Too dear.', 'parts.0.hidden': 'Out of sight.' };
  render(
    <Parts send={() => Promise.reject({ status: 400, data: { code: 'invalid', message: 'No.', fields } })} />,
  );
  await press('Save');
  await screen.findByText('Form: Out of sight.');
  expect(screen.getByLabelText('rate').props.accessibilityHint).toBe('Too dear.');
  expect(announce.mock.calls.map(([text]) => text).sort()).toEqual(
    Platform.OS === 'ios' ? ['Form: Out of sight.', 'rate: Too dear.'] : [],
  );
});

test('a phone keeps a second tap on the same spot from every control, but not a tap elsewhere or later', () => {
  render(<SingleTaps />);
  const { onStartShouldSetResponderCapture: start, onTouchEnd: end } =
    screen.getByTestId('single-taps').props;
  function isTaken(timestamp, pageX, endX = pageX) {
    const taken = start({ target: {}, nativeEvent: { timestamp, pageX, pageY: 0 } });
    end({ nativeEvent: { timestamp: timestamp + 50, pageX: endX, pageY: 0 } });
    return taken;
  }
  expect([isTaken(0, 100), isTaken(250, 110), isTaken(500, 100)]).toEqual([false, true, true]);
  expect([isTaken(700, 200), isTaken(1500, 200)]).toEqual([false, false]);
  expect([isTaken(3000, 0, 200), isTaken(3200, 0, 200)]).toEqual([false, false]);
});
