import type { Database } from '../../database/database.js';
import { isDuplicateKeyError } from '../../database/errors.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import type { Channel, Contact } from '../../messaging/code-sender.js';
import type { LocalizedText } from '../../schemas/common.js';
import { USER_COLUMN_BY_CHANNEL } from '../auth/users.js';
import { getUser, lockUser } from './repository.js';
import type { User } from './schemas.js';

// The notice omits the new value, since the previous address can have a new owner.
const NOTICE_SUBJECT_BY_CHANNEL: Record<Channel, LocalizedText> = {
  email: {
    ar: 'أصبح لحسابك في ليوان بريد إلكتروني جديد',
    en: 'Your Liwan account has a new email address',
  },
  sms: {
    ar: 'أصبح لحسابك في ليوان رقم هاتف متحرك جديد',
    en: 'Your Liwan account has a new mobile number',
  },
};

const NOTICE_ADVICE: LocalizedText = {
  ar: 'إن لم تكن أنت من أجرى هذا التغيير فتواصل مع خدمة المتعاملين في المدينة فورًا.',
  en: "If you did not make this change, contact the city's customer service now.",
};

export function assertContactIsNew(user: User, { channel, recipient }: Contact): void {
  const column = USER_COLUMN_BY_CHANNEL[channel];
  if (user[column] === recipient) {
    throw new ApiError('contact_unchanged', `identifier is already the user's ${column}`);
  }
}

/** Returns the user as they were before the change. */
function storeContact(database: Database, userId: string, contact: Contact): Promise<User> {
  const column = USER_COLUMN_BY_CHANNEL[contact.channel];
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const previousUser = await getUser(transaction, userId);
    try {
      await transaction
        .updateTable('users')
        .set(column, contact.recipient)
        .where('id', '=', userId)
        .execute();
    } catch (error) {
      throw isDuplicateKeyError(error)
        ? new ApiError('contact_in_use', `Another user has this ${column}`)
        : error;
    }
    return previousUser;
  });
}

/** A failed delivery is only logged: the previous address may no longer exist. */
async function sendChangeNotice(
  { codeSenders, logger }: Dependencies,
  previousUser: User,
  changedChannel: Channel,
): Promise<void> {
  // An added contact replaces nothing, so its notice goes to the contact that the user already had.
  const { email, mobile, language } = previousUser;
  const recipient = changedChannel === 'email' ? (email ?? mobile) : (mobile ?? email);
  if (recipient === null) {
    return;
  }
  const channel = recipient === email ? 'email' : 'sms';
  const subject = NOTICE_SUBJECT_BY_CHANNEL[changedChannel][language];
  const text = `${subject}.\n${NOTICE_ADVICE[language]}`;
  try {
    await codeSenders[channel].sendMessage({ recipient, subject, text });
  } catch (error) {
    logger.error({ err: error, channel }, 'contact change notice failed');
  }
}

/** Call it only after a code has proved that the user controls `contact`. */
export async function changeContact(
  dependencies: Dependencies,
  userId: string,
  contact: Contact,
): Promise<void> {
  const previousUser = await storeContact(dependencies.database, userId, contact);
  await sendChangeNotice(dependencies, previousUser, contact.channel);
}
