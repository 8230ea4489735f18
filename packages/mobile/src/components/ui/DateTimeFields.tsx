// Fields that open the time wheel or the calendar in a sheet.

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { formatCalendarDate } from '../../helpers/dates';
import { formatTimeOfDay } from '../../helpers/timeOfDay';
import { t } from '../../strings';
import { Button } from './Button';
import { DateCalendar } from './DateCalendar';
import { type FieldProps, PickerField } from './Field';
import { Sheet } from './Sheet';
import { TimeWheel } from './TimeWheel';

/** Where the wheel starts while the field is empty. */
const DEFAULT_TIME = '08:00';

export interface TimeFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (time: string) => void;
  minuteStep?: number;
}

export function TimeField({ value, onChange, minuteStep, ...fieldProps }: TimeFieldProps) {
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const closeSheet = () => setDraftTime(null);
  // A wheel can report one more scroll after the sheet has closed; that must not reopen it.
  const changeDraftTime = (time: string) => setDraftTime(current => current && time);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Clock}
        placeholder={t('common.time.select')}
        valueText={value && formatTimeOfDay(value)}
        onPress={() => setDraftTime(value || DEFAULT_TIME)}
      />
      {draftTime !== null && (
        <Sheet isOpen onClose={closeSheet} title={fieldProps.label} isContentDraggable={false}>
          <TimeWheel value={draftTime} onChange={changeDraftTime} minuteStep={minuteStep} />
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(draftTime);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (date: string) => void;
  minDate: string;
  maxDate?: string;
}

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarDays}
        placeholder={t('common.time.selectDate')}
        valueText={value && formatCalendarDate(value, { withWeekday: true })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <DateCalendar
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
