import type { Fill } from '../history/contracts';
import { groupBy, medicineFinder } from '../history/entries';
import { labelOf, type Medicine } from '../history/medicine';
import {
  formatDate,
  shiftDays,
  shiftMonths,
  type CalendarDate,
} from '../shared/calendar';
import { describeChange, storyOf } from './story';
import { supplyOf, type Supply } from './supply';

/** What a fill and a prescription both say. */
type Details = Pick<
  Fill,
  | 'drugName'
  | 'genericName'
  | 'ndc'
  | 'form'
  | 'strength'
  | 'directions'
  | 'prescriberName'
  | 'prescriberPhone'
>;

export type FillablePrescription = Details & { id: string };

export interface ListedMedicine extends Medicine, Details {
  /** With its strength. */
  label: string;
  supply: Supply;
  /** A prescription for it that can still be filled. */
  prescriptionId: string | null;
  /** Null while it is current. */
  endedOn: CalendarDate | null;
}

export interface MedicineList {
  /** By name. */
  current: ListedMedicine[];
  /** Latest first. */
  ended: ListedMedicine[];
}

export const LIST_LIMITS_NOTE =
  'Allergies, and medicines bought outside this plan, are not listed. Supply is estimated from fill dates.';

export const RECENT_MONTHS = 6;

/** A fill of unknown length stays on the list for as long as a mail fill would last: leaving a medicine off is the greater harm. */
const UNKNOWN_SUPPLY_DAYS = 90;

function lastCoveredDay({
  lastFill,
  supplyUntil,
}: Supply): CalendarDate | null {
  return (
    supplyUntil ??
    (lastFill && shiftDays(lastFill.fillDate, UNKNOWN_SUPPLY_DAYS - 1))
  );
}

/** The latest fill says what is being taken. A prescription adds what that fill left out, if it is the same one. */
function detailsOf(
  fill: Fill | null,
  prescription: FillablePrescription | undefined,
): Details | undefined {
  if (!fill) return prescription;
  const sameDrug =
    prescription &&
    (prescription.id === fill.prescriptionId || prescription.ndc === fill.ndc)
      ? prescription
      : undefined;
  const prescriber = fill.prescriberName || !sameDrug ? fill : sameDrug;
  const phone =
    prescriber.prescriberPhone ??
    (prescription?.prescriberName === prescriber.prescriberName
      ? prescription.prescriberPhone
      : null);
  return {
    ...fill,
    directions: fill.directions ?? sameDrug?.directions ?? null,
    prescriberName: prescriber.prescriberName,
    prescriberPhone: phone,
  };
}

/** One person's medicines. One is current while its supply lasts or a prescription for it can be filled. */
export function medicineListOf(
  fills: readonly Fill[],
  fillable: readonly FillablePrescription[],
  today: CalendarDate,
): MedicineList {
  const find = medicineFinder([...fills, ...fillable]);
  const fillsByMedicine = groupBy(fills, find);
  const prescriptionsByMedicine = groupBy(fillable, find);

  const listed = [
    ...new Set([...fillsByMedicine.keys(), ...prescriptionsByMedicine.keys()]),
  ].flatMap((medicine): ListedMedicine[] => {
    const supply = supplyOf(fillsByMedicine.get(medicine) ?? []);
    const prescription = prescriptionsByMedicine.get(medicine)?.[0];
    const details = detailsOf(supply.lastFill, prescription);
    if (!details) return [];
    const lastDay = lastCoveredDay(supply);
    const endedOn =
      !prescription && lastDay !== null && lastDay < today ? lastDay : null;
    const label = details.drugName
      ? labelOf(details)
      : labelOf({ ...details, drugName: medicine.name });
    return [
      {
        ...details,
        ...medicine,
        label,
        supply,
        prescriptionId: prescription?.id ?? null,
        endedOn,
      },
    ];
  });
  return {
    current: listed
      .filter((medicine) => !medicine.endedOn)
      .sort((a, b) => (a.name < b.name ? -1 : 1)),
    ended: listed
      .filter((medicine) => medicine.endedOn)
      .sort((a, b) => ((a.endedOn ?? '') < (b.endedOn ?? '') ? 1 : -1)),
  };
}

export function recentlyEnded(
  { ended }: MedicineList,
  today: CalendarDate,
): ListedMedicine[] {
  const since = shiftMonths(today, -RECENT_MONTHS);
  return ended.filter(({ endedOn }) => endedOn !== null && endedOn >= since);
}

export interface ListChange {
  date: CalendarDate;
  medicine: string;
  text: string;
}

/** A break this long makes the next fill worth telling a doctor about. */
const RESTART_AFTER_DAYS = 60;

/** What a doctor would ask about: medicines started, changed or ended on or after a date. Newest first. */
export function changesSince(
  { current, ended }: MedicineList,
  since: CalendarDate,
): ListChange[] {
  return [...current, ...ended]
    .flatMap(({ name, supply, endedOn }) => {
      const filled = storyOf(supply).filter(
        ({ fill }) => fill.status === 'paid',
      );
      const events = filled.flatMap(({ fill, gap, changes }, index) => {
        const restarted =
          gap &&
          shiftDays(gap.from, RESTART_AFTER_DAYS) <= fill.fillDate &&
          `Filled again, with no fill on record since ${formatDate(gap.from)}`;
        const clinical = changes
          .filter(({ kind }) => kind !== 'price' && kind !== 'pharmacy')
          .map(describeChange);
        return [
          index === 0 && 'First fill on record',
          restarted,
          ...clinical,
        ].flatMap((text) => (text ? { date: fill.fillDate, text } : []));
      });
      if (endedOn)
        events.push({
          date: endedOn,
          text: supply.supplyUntil
            ? 'Estimated supply ended, with no later fill on record'
            : 'No later fill on record',
        });
      return events.map((event) => ({ ...event, medicine: name }));
    })
    .filter(({ date }) => date >= since)
    .sort((a, b) => (a.date === b.date ? 0 : a.date < b.date ? 1 : -1));
}
