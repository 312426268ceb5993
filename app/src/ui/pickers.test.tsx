import { renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DateRangeField } from './date-field';
import { TimeField } from './time-field';

const press = (name: string | RegExp) => {
  fireEvent.press(screen.getByRole('button', { name }));
};

function Away() {
  const [range, setRange] = useState<{ from: string; to: string }>();
  const today = '2027-03-08';
  return (
    <DateRangeField label="Away" today={today} min={today} value={range} onChange={setRange} />
  );
}

test('a range can cross a month, and an earlier second day starts it again', async () => {
  await renderScreen(<Away />);
  press('Away, Choose');
  expect(screen.getByRole('button', { name: 'Sunday 7 March 2027' })).toBeDisabled();
  press('Wednesday 31 March 2027');
  press('Monday 29 March 2027');
  press('Next month');
  press('Friday 2 April 2027');
  press('Done');
  expect(screen.getByText('Mon 29 Mar – Fri 2 Apr')).toBeVisible();
});

test('a time is offered from its minimum up to the end of the day', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <TimeField label="To" value={null} min="23:30" max="24:00" onChange={onChange} />,
  );
  press('To, Choose');
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  fireEvent.press(screen.getByRole('radio', { name: '24:00' }));
  expect(onChange).toHaveBeenCalledWith('24:00');
});
