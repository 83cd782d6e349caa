import type { AccountTables } from '../accounts/tables';
import type { AuditTables } from '../audit/audit-log';
import type { BackOfficeTables } from '../back-office/tables';
import type { DrugTables } from '../drugs/tables';
import type { FamilyTables } from '../family/tables';
import type { HistoryTables } from '../history/tables';
import type { LabelTables } from '../interactions/tables';
import type { MailTables } from '../mail/tables';
import type { OrderTables } from '../orders/tables';
import type { PharmacyTables } from '../pharmacies/tables';
import type { PillTables } from '../pills/tables';
import type { PlanTables } from '../plans/tables';
import type { PrescriptionTables } from '../prescriptions/tables';
import type { PushTables } from '../push/tables';
import type { WalletTables } from '../wallet/tables';

export interface Tables
  extends
    AccountTables,
    AuditTables,
    BackOfficeTables,
    DrugTables,
    FamilyTables,
    HistoryTables,
    LabelTables,
    MailTables,
    OrderTables,
    PharmacyTables,
    PillTables,
    PlanTables,
    PrescriptionTables,
    PushTables,
    WalletTables {
  migrations: { version: number };
}
