import { phrase } from '@/i18n/phrase';

export const entryText = {
  empty: phrase('This field is required.', 'Bu alan zorunludur.'),
  notANumber: phrase('This is not a number.', 'Bu bir sayı değil.'),
  notWhole: phrase('This is not a whole number.', 'Bu bir tam sayı değil.'),
  tooSmall: phrase('Too small.', 'Değer çok küçük.'),
  tooLarge: phrase('Too large.', 'Değer çok büyük.'),
  ambiguous: phrase('Did you mean {thousands} or {decimal}?', 'Hangisini kastettiniz: {thousands} ya da {decimal}?'),
  stillInUse: phrase('Still using {value}', 'Geçerli değer: {value}'),
  between: phrase('Enter {min} to {max}.', '{min} ile {max} arasında bir değer girin.'),
  wholeBetween: phrase('Enter a whole number from {min} to {max}.', '{min} ile {max} arasında bir tam sayı girin.'),
  aboveUpTo: phrase('Enter more than {min}, up to {max}.', '{min} üzerinde, en çok {max} olan bir değer girin.'),
  fromAndBelow: phrase('Enter {min} or more, below {max}.', 'En az {min} olan, {max} altında bir değer girin.'),
  aboveAndBelow: phrase('Enter more than {min}, below {max}.', '{min} üzerinde, {max} altında bir değer girin.'),
};
