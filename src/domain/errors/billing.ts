export type AmountErrorCode =
  | 'amountInvalid'
  | 'amountAmbiguous'
  | 'amountTooPrecise'
  | 'amountTooLarge'
  | 'amountOtherCurrency';

export type BillingErrorCode =
  | AmountErrorCode
  | 'amountNegative'
  | 'amountZero'
  | 'currencyUnknown'
  | 'dateInFuture'
  | 'periodBackwards'
  | 'periodTooFull'
  | 'packageIsDefault'
  | 'packageDeactivated'
  | 'cannotStartLesson'
  | 'notebookInUse'
  | 'cannotEndLesson'
  | 'spanWidened'
  | 'spanBackwards'
  | 'spanInFuture'
  | 'spanTooLong'
  | 'postedDifferently'
  | 'cannotReverse'
  | 'feeNeedsCancellation'
  | 'payerHasNoEmail'
  | 'csvNotUtf8'
  | 'csvNoHeader'
  | 'csvNoRows'
  | 'csvTooLarge'
  | 'csvOpenQuote'
  | 'csvRepeatedColumn';
