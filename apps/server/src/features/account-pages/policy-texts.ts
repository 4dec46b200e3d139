import type { Language } from '@river-ferry/domain/language';

const en = {
  title: 'Privacy policy',
  lead: 'It covers the River Ferry and River Ferry Captain apps and their web versions. They show no advertising, use no trackers and sell no data.',
  controller: 'Who answers for your data',
  sections: (retentionDays: number) => [
    {
      heading: 'What is kept',
      points: [
        'Your phone number, name and e-mail address, and the devices that you are signed in on.',
        'The travellers that you enter: name, birth date, document, and sex, citizenship or phone where they are asked for. Document numbers are encrypted.',
        'Your bookings, orders, messages and payments, and the places that you pick on the map. Card details go straight to the payment provider.',
        'For captains: the licence, the boat’s details and photo, and its position while they are online or on a ride, also with the app in the background.',
        'The camera is used to scan tickets and to photograph a boat. Nothing is recorded while scanning.',
      ],
    },
    {
      heading: 'Why',
      points: [
        'To sell and check tickets, arrange rides, take and return payments, and tell you about your trips. This rests on your consent and on the contract of carriage.',
      ],
    },
    {
      heading: 'Who receives it',
      points: [
        'The carrier: its passengers’ names and documents for the passenger list, and the buyer’s contacts.',
        'A captain: your name, route and messages. A passenger: the captain’s name, boat and position.',
        'The payment provider: the amount, and your e-mail address for the fiscal receipt.',
        'The SMS, mail and push services: the address and the text of each message. The map’s provider: the areas that you look at.',
      ],
    },
    {
      heading: 'For how long',
      points: [
        'Your profile and saved documents: until you delete them or the account.',
        `Travellers’ details on a ticket: ${retentionDays} days after the trip. On a booking that was never paid: until no payment can arrive for it.`,
        `A boat’s last position: a day. Where it was at each step of a taxi ride, for disputes: ${retentionDays} days.`,
        'Amounts and dates of payments stay in the books, with no name once the account is deleted.',
      ],
    },
    {
      heading: 'Your rights',
      points: [
        'Under Profile you can correct your details, download a copy of your data, sign out your devices and delete the account, which withdraws your consent.',
        'For anything else, write to the address above.',
      ],
    },
  ],
  deletion: {
    title: 'Delete your account',
    lead: 'You don’t need the app. Sign in here with your phone number, then confirm. One account serves River Ferry and River Ferry Captain.',
    action: 'Sign in and delete the account',
    inApp: 'In either app it is under Profile.',
    heading: 'What happens',
    points: [
      'Your number, name, e-mail address, documents, travellers’ details and messages are erased at once, and so are a captain’s licence and boat photo.',
      'Each of your devices erases its copy when it next connects.',
      'Amounts and dates of payments stay in the books, with no name.',
      'It waits for an upcoming trip, a ride under way and money that is still due either way.',
    ],
    cannot: 'If you can’t sign in, write to us',
  },
};

const ru: typeof en = {
  title: 'Политика обработки данных',
  lead: 'Она относится к приложениям River Ferry и River Ferry Капитан и их веб-версиям. В них нет рекламы и трекеров, а данные не продаются.',
  controller: 'Оператор персональных данных',
  sections: (retentionDays) => [
    {
      heading: 'Что мы храним',
      points: [
        'Ваш номер телефона, имя, адрес почты и список устройств, на которых выполнен вход.',
        'Данные пассажиров, которые вы вводите: имя, дату рождения, документ, а где нужно — пол, гражданство и телефон. Номера документов зашифрованы.',
        'Ваши бронирования, заказы, сообщения, платежи и выбранные на карте точки. Данные карты передаются напрямую платёжному сервису.',
        'У капитанов — удостоверение, сведения о судне, его фото и положение на линии и в поездке, в том числе когда приложение свёрнуто.',
        'Камера нужна, чтобы сканировать билеты и сфотографировать судно. При сканировании ничего не записывается.',
      ],
    },
    {
      heading: 'Зачем',
      points: [
        'Чтобы продавать и проверять билеты, устраивать поездки, принимать и возвращать оплату и сообщать вам о поездках. Основания — ваше согласие и договор перевозки.',
      ],
    },
    {
      heading: 'Кто получает данные',
      points: [
        'Перевозчик — имена и документы своих пассажиров для списка и контакты покупателя.',
        'Капитан — ваше имя, маршрут и сообщения. Пассажир — имя капитана, сведения о судне и его положение.',
        'Платёжный сервис — сумму и адрес почты для кассового чека.',
        'Службы СМС, почты и уведомлений — адрес и текст каждого сообщения. Поставщик карты — участки, которые вы смотрите.',
      ],
    },
    {
      heading: 'Как долго',
      points: [
        'Профиль и сохранённые документы — пока вы не удалите их или аккаунт.',
        `Данные пассажиров в билете — ${retentionDays} дн. после поездки. В неоплаченной брони — пока по ней ещё может прийти оплата.`,
        `Последнее положение судна — сутки. Где оно было на каждом этапе поездки на такси, на случай спора, — ${retentionDays} дн.`,
        'Суммы и даты платежей остаются в учёте; после удаления аккаунта — без имени.',
      ],
    },
    {
      heading: 'Ваши права',
      points: [
        'В разделе «Профиль» можно исправить данные, скачать их копию, выйти на своих устройствах и удалить аккаунт — это отзывает согласие.',
        'По остальным вопросам пишите на адрес выше.',
      ],
    },
  ],
  deletion: {
    title: 'Удаление аккаунта',
    lead: 'Приложение не нужно: войдите здесь по номеру телефона и подтвердите удаление. У River Ferry и River Ferry Капитан один аккаунт.',
    action: 'Войти и удалить аккаунт',
    inApp: 'В обоих приложениях это есть в разделе «Профиль».',
    heading: 'Что произойдёт',
    points: [
      'Номер, имя, почта, документы, данные пассажиров и сообщения стираются сразу, у капитана — ещё удостоверение и фото судна.',
      'Каждое ваше устройство сотрёт свою копию, как только выйдет на связь.',
      'Суммы и даты платежей остаются в учёте без имени.',
      'Удалить аккаунт нельзя, пока впереди или идёт поездка и пока не завершены расчёты.',
    ],
    cannot: 'Если не получается войти, напишите нам',
  },
};

export const POLICY: Record<Language, typeof en> = { en, ru };
