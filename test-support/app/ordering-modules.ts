import { resetTray } from './notifications';

jest.mock('expo-notifications', () => require('./notifications').notifications);

beforeEach(resetTray);
