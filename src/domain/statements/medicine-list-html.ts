import {
  changesSince,
  LIST_LIMITS_NOTE,
  RECENT_MONTHS,
  recentlyEnded,
  type ListedMedicine,
  type MedicineList,
} from '../medicines/medicine-list';
import { formatDate, type CalendarDate } from '../shared/calendar';
import { html, type Html } from '../shared/html';
import { formatPhone } from '../shared/wording';
import { factList, memberFacts, printedPage } from './printed-page';
import type { NamedMember } from './statement';

function medicineTable(medicines: readonly ListedMedicine[]): Html {
  if (medicines.length === 0) return html`<p>None on record.</p>`;
  const rows = medicines.map(
    ({
      label,
      genericName,
      directions,
      prescriberName,
      prescriberPhone,
      supply: { lastFill, supplyUntil },
    }) =>
      html`<tr>
        <td><b>${label}</b><small>${genericName}</small></td>
        <td>${directions ?? 'Unknown'}</td>
        <td class="date">
          ${lastFill ? formatDate(lastFill.fillDate) : 'No fill on record'}
        </td>
        <td class="date">
          ${supplyUntil ? formatDate(supplyUntil) : 'Unknown'}
        </td>
        <td>
          ${prescriberName ?? 'Unknown'}<small
            >${prescriberPhone && formatPhone(prescriberPhone)}</small
          >
        </td>
      </tr>`,
  );
  return html`<table style="table-layout: fixed">
    <thead>
      <tr>
        <th style="width: 22%">Medicine</th>
        <th style="width: 26%">Directions</th>
        <th>Last fill</th>
        <th>Estimated supply until</th>
        <th style="width: 20%">Prescriber</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function changeTable(list: MedicineList, since: CalendarDate): Html {
  const rows = changesSince(list, since).map(
    ({ date, medicine, text }) =>
      html`<tr>
        <td class="date">${formatDate(date)}</td>
        <td><b>${medicine}</b></td>
        <td>${text}</td>
      </tr>`,
  );
  return html`<h2>Changes since ${formatDate(since)}</h2>
    ${
      rows.length > 0
        ? html`<table>
            <tbody>
              ${rows}
            </tbody>
          </table>`
        : html`<p>None on record.</p>`
    }`;
}

export function medicineListHtml(
  member: NamedMember,
  list: MedicineList,
  {
    today,
    since,
    updatedAt,
  }: { today: CalendarDate; since: CalendarDate | null; updatedAt: number },
): string {
  const body = html`${factList([memberFacts([member]), ['As of', formatDate(today)]])}
    <div class="callout">${LIST_LIMITS_NOTE}</div>
    <h2>Current medicines</h2>
    ${medicineTable(list.current)}
    <h2>Ended in the last ${RECENT_MONTHS} months</h2>
    ${medicineTable(recentlyEnded(list, today))}
    ${since && changeTable(list, since)}`;
  return printedPage('Medicine list', body, updatedAt);
}
