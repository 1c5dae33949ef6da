const defineCity = (id, name, region, country, lat, lng) => ({
  id,
  name,
  region,
  country,
  lat,
  lng,
});

// Rows of the bundled city list, from GeoNames (CC BY 4.0).
export const CITIES = {
  leeds: defineCity(2644688, 'Leeds', 'England', 'GB', 53.79648, -1.54785),
  bradford: defineCity(2654993, 'Bradford', 'England', 'GB', 53.79391, -1.75206),
  keighley: defineCity(2645889, 'Keighley', 'England', 'GB', 53.8679, -1.9066),
  manchester: defineCity(2643123, 'Manchester', 'England', 'GB', 53.48095, -2.23743),
  sheffield: defineCity(2638077, 'Sheffield', 'England', 'GB', 53.38297, -1.4659),
  london: defineCity(2643743, 'London', 'England', 'GB', 51.50853, -0.12574),
  cairo: defineCity(360630, 'Cairo', 'Cairo', 'EG', 30.06263, 31.24967),
  lahore: defineCity(1172451, 'Lahore', 'Punjab', 'PK', 31.558, 74.35071),
};

export const FIRST_NAMES = {
  female:
    'Aisha Zainab Hafsa Noor Layla Sumayya Hana Iman Ruqayya Salma Yasmin Asma Nadia Elif Hodan Farah Samira Huda Lina Sadia Zahra Meryem Rania Inaya Khadija'.split(
      ' ',
    ),
  male: 'Omar Zayd Ibrahim Hasan Musa Tariq Adam Sami Ismail Harun Rayyan Karim Ilyas Emre Abdi Faisal Nabil Imran Anas Dawud Yahya Salman Jamal Rashid Luqman'.split(
    ' ',
  ),
};

export const HERITAGES = [
  { ethnicity: 'pakistani', languages: ['en', 'ur'] },
  { ethnicity: 'pakistani', languages: ['en', 'ur', 'pa'], homeCountry: 'PK' },
  { ethnicity: 'arab', languages: ['ar', 'en'], homeCountry: 'EG' },
  { ethnicity: 'bengali', languages: ['bn', 'en'], homeCountry: 'BD' },
  { ethnicity: 'somali', languages: ['so', 'en'], homeCountry: 'SO' },
  { ethnicity: 'turkish', languages: ['tr', 'en'], homeCountry: 'TR' },
  { ethnicity: 'indian', languages: ['en', 'gu', 'hi'], homeCountry: 'IN' },
  { ethnicity: 'west_african', languages: ['en', 'ha'], homeCountry: 'NG' },
  { ethnicity: 'indonesian', languages: ['id', 'en'], homeCountry: 'ID' },
];

export const PROFESSIONS = [
  'Pharmacist',
  'Teacher',
  'Civil engineer',
  'Doctor',
  'Accountant',
  'Architect',
  'Nurse',
  'Solicitor',
  'Software developer',
  'Optometrist',
  'Baker',
  'Translator',
  'Researcher',
  'Shop owner',
  'Social worker',
];

/** A bio is one sentence from each list. */
export const BIO_SENTENCES = {
  self: [
    [
      'I am the eldest of four and the one everybody rings for advice.',
      'Quiet at first, and then hard to stop once the subject is history.',
      'I moved here for work and stayed for the community.',
      'My friends say I am calm, punctual and far too fond of tea.',
      'I am slowly memorising the Qur’an, a few lines after Fajr.',
      'Family dinners on Friday are the best part of my week.',
    ],
    [
      'At weekends I walk in the hills or help at the food bank.',
      'I cook for anyone who will sit still long enough.',
      'I teach children at the mosque and learn more than they do.',
      'I keep an allotment, with more hope than skill.',
      'I swim, read, and plan more journeys than I take.',
    ],
    [
      'I hope to meet someone kind who keeps their word.',
      'I would like a peaceful home with an open door.',
      'I am looking for a companion in deen and in daily life.',
      'Good character and a sense of humour matter most to me.',
    ],
  ],
  family: [
    [
      'NAME is gentle, hard-working and close to the whole family.',
      'NAME is the thoughtful one among us, and the first to offer help.',
      'We are writing for NAME, who is too modest to do it well.',
    ],
    [
      'Free time goes to books, long walks and a crowd of cousins.',
      'Weekends are for volunteering and for cooking with us.',
      'Arabic classes and calligraphy fill most evenings.',
    ],
    [
      'We hope to meet a warm, practicing family.',
      'We would be glad to speak with parents early on.',
    ],
  ],
};

export const INTEREST_MESSAGES = [
  'Assalamu alaikum. What you wrote about family stayed with me. I would be glad to speak, with our families involved.',
  'Salam. We seem to hope for the same kind of home. I would like to learn more, in sha Allah.',
  'Assalamu alaikum. I read the profile with care and found a lot in common. May we talk?',
];
