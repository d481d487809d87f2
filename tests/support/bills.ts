import { addDaysToDate, getCityDate } from '@/utils/city-date';
import { backend } from './app';

export const DUE_DATE = addDaysToDate(getCityDate(Date.now()), 10);

/** Creates a user who owes AED 612.40 for electricity and water. */
export async function createUserWithBill() {
  const user = await backend.signIn();
  const bills = [{ amountDueFils: 61_240, dueDate: DUE_DATE }];
  const { accountNumber } = await backend.linkNewAccount(user, 'electricity_water', bills);
  return { ...user, accountNumber };
}

export async function listPayments(user) {
  return (await backend.callApi(user, 'GET', '/payments')).items;
}
