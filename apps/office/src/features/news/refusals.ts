import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    not_a_picture: 'This file isn’t a whole JPEG, PNG or WebP picture.',
    picture_too_large: 'This picture has too many pixels. Make it smaller.',
  },
  ru: {
    not_a_picture: 'Это не картинка JPEG, PNG или WebP, либо файл повреждён.',
    picture_too_large: 'В картинке слишком много пикселей. Уменьшите её.',
  },
});
