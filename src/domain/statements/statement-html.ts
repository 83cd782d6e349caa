import { formatNdc } from '../drugs/ndc';
import type { Entry } from '../history/entries';
import {
  describeDaySupply,
  factsOf,
  REVERSAL_NOTE,
} from '../history/fill-facts';
import { labelOf } from '../history/medicine';
import { spendingByPerson } from '../history/spending';
import {
  describeOmissions,
  formatAmount,
  formatKnownCents,
  totalsOf,
  type Totals,
} from '../history/totals';
import { formatDate } from '../shared/calendar';
import { html, type Html } from '../shared/html';
import { countOf, dotted, formatPhone, fullName } from '../shared/wording';
import { factList, memberFacts, printedPage } from './printed-page';
import type { NamedMember, Statement } from './statement';

function fillRow({ fill, person }: Entry, named: boolean): Html {
  const amount = (cents: number | null): string =>
    fill.status === 'reversed'
      ? 'Reversed'
      : (formatKnownCents(cents) ?? 'Unknown');
  const details = dotted(
    fill.rxNumber && `Rx ${fill.rxNumber}`,
    fill.quantity !== null && `Qty ${fill.quantity}`,
    describeDaySupply(fill),
  );
  const ndc = fill.drugName && fill.ndc && `NDC ${formatNdc(fill.ndc)}`;
  return html`<tr class="fill">
    <td class="date">
      ${formatDate(fill.fillDate)}${fill.paidDate && html`<small>Paid ${formatDate(fill.paidDate)}</small>`}
    </td>
    ${named && html`<td>${fullName(person)}</td>`}
    <td>
      <b>${labelOf(fill)}</b><small>${details}</small><small>${ndc}</small>
    </td>
    <td>
      ${fill.pharmacyName ?? 'Unknown pharmacy'}<small
        >${fill.prescriberName}</small
      >
    </td>
    <td class="money">${amount(fill.planPaidCents)}</td>
    <td class="money">${amount(fill.memberCostCents)}</td>
  </tr>`;
}

const MONEY_HEADS = html`<th class="money">Plan paid</th>
  <th class="money">Member paid</th>`;

const moneyCells = ({ plan, member }: Totals): Html =>
  html`<td class="money">${formatAmount(plan)}</td>
    <td class="money">${formatAmount(member)}</td>`;

export function statementHtml(
  { title, people, range, filters, entries, notes }: Statement,
  updatedAt: number,
): string {
  const totals = totalsOf(entries);
  const named = people.length > 1;
  const body = html`${factList([memberFacts(people), ['Range', range], ['Filters', filters]])}
    <div class="callout">
      <b>${formatAmount(totals.member)}</b> paid by
      ${named ? 'members' : 'the member'} for
      ${countOf(totals.fills - totals.reversed, 'fill')}.
      ${[describeOmissions(totals, { withPlan: true }), ...notes].map((note) => note && html`<small>${note}</small>`)}
    </div>
    ${
      named &&
      html`<table>
        <thead>
          <tr>
            <th>Member</th>
            ${MONEY_HEADS}
          </tr>
        </thead>
        <tbody>
          ${spendingByPerson(entries).map(
            (share) =>
              html`<tr>
                <td>${share.label}</td>
                ${moneyCells(share.totals)}
              </tr>`,
          )}
        </tbody>
      </table>`
    }
    <table>
      <thead>
        <tr>
          <th>Filled</th>
          ${named && html`<th>Member</th>`}
          <th>Medicine</th>
          <th>Pharmacy and prescriber</th>
          ${MONEY_HEADS}
        </tr>
      </thead>
      <tbody>
        ${entries.map((entry) => fillRow(entry, named))}
        <tr class="total">
          <td colspan="${named ? 4 : 3}">Total</td>
          ${moneyCells(totals)}
        </tr>
      </tbody>
    </table>`;
  return printedPage(title, body, updatedAt);
}

export function receiptHtml(
  { fill }: Entry,
  member: NamedMember,
  updatedAt: number,
): string {
  const { payment, medicine, source } = factsOf(fill);
  const phone = fill.prescriberPhone
    ? [['Prescriber phone', formatPhone(fill.prescriberPhone)] as const]
    : [];
  const body = html`${factList([memberFacts([member]), ['Filled on', formatDate(fill.fillDate)]])}
    <div class="callout">
      <b>${labelOf(fill)}</b
      >${fill.status === 'reversed' && html`<p><b>Reversed.</b> ${REVERSAL_NOTE}</p>`}
    </div>
    <h2>Payment</h2>
    ${factList(payment)}
    <h2>Medicine</h2>
    ${factList(medicine)}
    <h2>Pharmacy and prescriber</h2>
    ${factList([...source, ...phone])}`;
  return printedPage(
    fill.status === 'reversed' ? 'Reversed claim' : 'Prescription receipt',
    body,
    updatedAt,
  );
}
