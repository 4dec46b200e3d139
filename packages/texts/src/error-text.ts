import { Outdated, Unreachable } from '@river-ferry/contract/client';
import { Unanswered } from '@river-ferry/contract/command-sender';
import type { Language } from '@river-ferry/contract/fields';
import { isRefusal, RefusalBody } from '@river-ferry/contract/refusal';
import { addTexts, catalog, type Texts } from './catalog.ts';

const NAMESPACE = 'refusals';

/**
 * Gives words to the server's refusal codes; a refusal's facts fill the `{{placeholders}}`.
 * One with the fact `context` takes the words `code_context`, if there are any.
 * Call it in a feature's `refusals.ts`, which the app loads at start.
 */
export function defineRefusals<En extends Record<string, string>>(texts: Texts<En>): void {
  addTexts(NAMESPACE, texts);
}

defineRefusals({
  en: {
    unreachable: 'The server isn’t answering. Check your connection and try again.',
    unanswered: 'No answer came, so this may have gone through. You will be told as soon as the server answers.',
    never_arrived: 'This didn’t go through, and nothing was changed. You can try again.',
    done_earlier: 'Your earlier try had gone through, so this one wasn’t sent.',
    unexpected: 'Something went wrong. Please try again.',
    app_outdated: 'This needs a newer version of the app. Update it and try again.',
    unknown_refusal: 'The service refused this. A newer version of the app can say why.',
    invalid_request: 'Some of the details weren’t accepted. Check them and try again.',
    not_signed_in: 'Your session has ended. Sign in again.',
    forbidden: 'Your account isn’t allowed to do this.',
    not_found: 'This no longer exists.',
    client_id_reused: 'This was already sent with other details. Start again.',
    id_taken: 'This was already sent with other details. Start again.',
    record_changed: 'Nothing was saved: this changed while you had it open. Check the latest and try again.',
    figures_changed:
      'Nothing was done: the figures changed while you were looking. Check the new ones and confirm again.',
    too_large: 'This is too large to send.',
    rate_limited: 'Too many requests. Try again in {{retryAfterSeconds, wait}}.',
    action_failed: 'The server couldn’t carry this out. Our staff have been told.',
  },
  ru: {
    unreachable: 'Сервер не отвечает. Проверьте связь и попробуйте ещё раз.',
    unanswered: 'Ответа нет: возможно, запрос выполнен. Мы сообщим, как только сервер ответит.',
    never_arrived: 'Запрос не выполнен, ничего не изменилось. Можно повторить.',
    done_earlier: 'Прошлая попытка удалась, поэтому эту мы не отправили.',
    unexpected: 'Что-то пошло не так. Попробуйте ещё раз.',
    app_outdated: 'Для этого нужна новая версия приложения. Обновите его и попробуйте ещё раз.',
    unknown_refusal: 'Сервис отказал. Причину покажет новая версия приложения.',
    invalid_request: 'Часть данных не принята. Проверьте их и попробуйте ещё раз.',
    not_signed_in: 'Сеанс завершён. Войдите снова.',
    forbidden: 'У вашего аккаунта нет на это прав.',
    not_found: 'Этого больше не существует.',
    client_id_reused: 'Это уже отправлено с другими данными. Начните заново.',
    id_taken: 'Это уже отправлено с другими данными. Начните заново.',
    record_changed: 'Не сохранено: данные уже изменили. Проверьте новые и повторите.',
    figures_changed: 'Ничего не сделано: пока вы смотрели, цифры изменились. Проверьте новые и подтвердите ещё раз.',
    too_large: 'Слишком большой объём для отправки.',
    rate_limited: 'Слишком много запросов. Повторите через {{retryAfterSeconds, wait}}.',
    action_failed: 'Сервер не смог это выполнить. Наши сотрудники уже знают.',
  },
});

function silenceOf(error: Unreachable): string {
  if (error instanceof Outdated) return 'app_outdated';
  return error instanceof Unanswered ? 'unanswered' : 'unreachable';
}

function wordsFor(error: unknown, lng: Language): string {
  const facts = isRefusal(error) ? error.body : RefusalBody.safeParse(error).data;
  const code = error instanceof Unreachable ? silenceOf(error) : (facts?.code ?? 'unexpected');
  const context = typeof facts?.context === 'string' ? facts.context : undefined;
  return catalog.t([code, 'unknown_refusal'], { lng, ns: NAMESPACE, replace: facts ?? {}, context });
}

/** Puts any failure into a language: a `Refusal`, a stored refusal's body, no answer, or a fault of ours. */
export const errorTexts: Record<Language, (error: unknown) => string> = {
  en: (error) => wordsFor(error, 'en'),
  ru: (error) => wordsFor(error, 'ru'),
};
