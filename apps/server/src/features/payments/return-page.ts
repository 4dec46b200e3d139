/**
 * Where the provider sends a payer afterwards, paid or not. It is a plain page because the app, which is open in
 * another tab or behind the browser, holds the phone's store and is already polling for the outcome.
 */
export const RETURN_PAGE = `<!doctype html>
<html lang="ru">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>River Ferry</title>
<body style="font: 17px/1.5 system-ui, sans-serif; max-width: 26rem; margin: 18vh auto; padding: 0 24px">
<main>
  <h1 style="font-size: 24px">Вернитесь в приложение</h1>
  <p>Результат оплаты появится там. Эту страницу можно закрыть.</p>
  <div lang="en">
    <h2 style="font-size: 24px; margin-top: 40px">Go back to the app</h2>
    <p>It will show how the payment went. You can close this page.</p>
  </div>
</main>
</html>`;
