import type { Pages } from './page';

export const english: Pages = {
  privacy: {
    title: 'Privacy policy',
    lead: 'Tresse keeps what it needs to book your appointments. It shows no advertising, does not track you and does not sell your data. The operator named at the end of this page is responsible for it.',
    sections: {
      'What we keep': [
        'Your email address, name and language, and your town and photo if you give them. Your appointments, messages, reviews, favourites, waiting lists, reports and notifications. The devices on which you are signed in.',
        'For a stylist, also their profile, address, services, hours, portfolio and client book.',
        'We use them to give you the service that you ask for. Reports and curators’ decisions serve our legitimate interest in keeping the service safe.',
      ],
      'Who sees it': [
        'A stylist’s profile and portfolio are public. So is a review, with its photos and its author’s name.',
        'A stylist’s street is shown only on a confirmed appointment, unless it is marked as a public salon. Otherwise the pin is moved to the middle of an area about one kilometre wide.',
        'For a home visit, the stylist sees your town on the request, and your street once the request is accepted.',
        'Messages and their photos are for the two people in the conversation. Curators can look up an account, and see a message or an appointment only when it is reported.',
        'A stylist’s client book is theirs alone, and they answer for what they write in it. Nobody in it is contacted by us.',
      ],
      'Your position and photos': [
        'If you allow it, your device’s position is sent with a search, to sort the stylists by distance. It is not saved to your account.',
        'Every photo is saved again without the place, date and camera details hidden in the file.',
      ],
      'Other companies': [
        'The hosting company stores the data, and a mail service carries our emails. If you turn on notifications, their text passes through Expo and Apple or Google, or your browser’s push service. These may be outside the European Union.',
        'When you open a map, its provider receives your network address and the area shown. If the operator has turned on crash reports, Sentry receives technical details when the app fails.',
      ],
      'Cookies and your device': [
        'On the web, one cookie keeps you signed in. The app also saves what you last saw and your unsent messages on your device, to work offline. Signing out removes them.',
      ],
      'How long': [
        'A sign-in code lasts 10 minutes, and a session 30 days from its last use. The street of a home visit is erased 30 days after the visit. The rest stays until you delete it or your account.',
        'Deleting your account erases your details at once, and their last traces within 30 days. Your reviews keep their stars and text, signed “Former client”, and the other party keeps each visit’s date, service and price. A contact that a stylist typed or imported stays in their book. The operator’s backups keep older copies until they are replaced.',
      ],
      'Your rights': [
        'Under Account you can correct your profile, download your data and delete your account. For anything else, such as objecting to a use of your data or limiting it, write to the operator. You may also complain to your data protection authority: in France, the CNIL.',
      ],
    },
  },
  terms: {
    title: 'Terms of use',
    lead: 'Tresse puts clients in touch with independent stylists. By using it you accept these terms.',
    sections: {
      'What Tresse does': [
        'Tresse shows profiles, arranges appointments and carries messages. It is free, takes no payment and no commission, and employs no stylist.',
        'An appointment is an agreement between you and the stylist. You pay in person, and the stylist answers for their prices, their work and the qualifications, registration and insurance that the law asks of them.',
      ],
      'Your account': [
        'An account is for one adult, who may book for a child or someone close. Whoever can read your email can sign in as you, so keep it safe. You can delete your account at any time.',
      ],
      Appointments: [
        'A request holds its time for 24 hours, or until it starts if that is sooner. It becomes an appointment when the stylist accepts it.',
        'Either of you can cancel or propose another time until it starts. Tresse charges nothing for that. Please do it as early as you can.',
        'If a stylist says that you were not there, you have 30 days to dispute it.',
      ],
      'What you post': [
        'Your photos and texts stay yours. You let Tresse store them and show them in the service and in previews of its links. Post only your own work, with the consent of anyone pictured.',
        'Harassment, hateful or sexual content, false reviews, spam and other people’s private details are forbidden.',
      ],
      'Reports and suspension': [
        'You can report a review, photo, profile, message or appointment, and block anyone. A person reads each report, and may hide the content or suspend the account.',
        'A suspension comes with its reason and cancels upcoming appointments. To contest a decision, write to the operator.',
      ],
      Availability: [
        'The service may be interrupted, and a reminder may fail to arrive. Nothing in these terms reduces the rights that the law gives you as a consumer.',
      ],
    },
  },
  ranking: {
    title: 'Reviews and ranking',
    lead: 'Nobody can pay to be listed, to rank higher or to remove a review.',
    sections: {
      'Who is listed': [
        'A curator looks at each stylist’s application before the profile appears. This is a choice based on their work, not a check of their diplomas or insurance.',
      ],
      'The order of results': [
        'With a place, the nearest stylists come first. Without one, or at the same distance, the best rated do.',
        'For that order, a rating that rests on few reviews is drawn toward 4 out of 5, with the weight of five reviews, so that twenty good reviews count for more than a single perfect one. Your search words and filters remove results without changing their order.',
      ],
      'Why reviews are verified': [
        'Only the client who booked a visit on Tresse can review it, once, within 30 days of its completion. Appointments entered by a stylist give no right to a review. We give nothing in return for one.',
        'A stylist cannot avoid a review by leaving a visit open: it is completed by itself after 48 hours. If you are marked as absent, you can dispute it.',
      ],
      'How reviews are shown': [
        'A review appears at once, newest first, with the service, the month of the visit and its own date. The stylist may reply once, and cannot change or remove it. The rating shown is the plain average.',
        'Anyone signed in can report a review. A curator then keeps it or hides it, and a hidden review leaves the rating. Reviews stay for as long as the stylist’s profile does.',
      ],
    },
  },
  contact: {
    title: 'Contact us',
    lead: 'Write to us about your account, your data or a curator’s decision.',
    sections: {
      'About an appointment': [
        'The stylist answers fastest: open the appointment and choose Message.',
      ],
      'About content or behaviour': [
        'Use Report on the review, photo, profile, message or appointment. A curator reads every report.',
      ],
      Credits: [
        'Places come from GeoNames (CC BY 4.0), and from INSEE and La Poste (Licence Ouverte). Web maps use data from OpenStreetMap contributors.',
      ],
    },
  },
};
