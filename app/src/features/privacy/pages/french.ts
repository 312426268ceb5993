import type { Pages } from './page';

export const french: Pages = {
  privacy: {
    title: 'Politique de confidentialité',
    lead: 'Tresse conserve ce qu’il faut pour organiser vos rendez-vous. Pas de publicité, pas de pistage, pas de vente de données. L’exploitant indiqué en bas de cette page est responsable de leur traitement.',
    sections: {
      'Ce que nous conservons': [
        'Votre adresse e-mail, votre nom et votre langue, ainsi que votre ville et votre photo si vous les donnez. Vos rendez-vous, messages, avis, favoris, listes d’attente, signalements et notifications. Les appareils connectés à votre compte.',
        'Pour les stylistes s’y ajoutent le profil, l’adresse, les prestations, les horaires, le portfolio et le carnet.',
        'Ces données servent à vous rendre le service demandé. Les signalements et les décisions de modération répondent à notre intérêt légitime à garder un service sûr.',
      ],
      'Qui les voit': [
        'Le profil et le portfolio des stylistes sont publics. Les avis aussi, avec leurs photos et le nom de la personne qui les a écrits.',
        'L’adresse des stylistes n’apparaît que sur un rendez-vous confirmé, sauf s’il s’agit d’un salon ouvert au public. Sinon, le repère est placé au milieu d’une zone d’environ un kilomètre.',
        'Pour un rendez-vous à domicile, seule votre ville figure sur la demande. Votre rue n’est visible qu’une fois la demande acceptée.',
        'Les messages et leurs photos sont réservés aux deux personnes de la conversation. La modération peut consulter un compte, mais ne voit un message ou un rendez-vous que s’il est signalé.',
        'Chaque styliste a un carnet privé et répond de son contenu. Nous ne contactons pas les personnes qui y figurent.',
      ],
      'Votre position et vos photos': [
        'Si vous l’autorisez, la position de votre appareil accompagne une recherche pour classer les stylistes par distance. Elle n’est pas enregistrée dans votre compte.',
        'Chaque photo est réenregistrée sans le lieu, la date ni les informations de l’appareil cachés dans le fichier.',
      ],
      'Les autres entreprises': [
        'L’hébergeur stocke les données et un service de messagerie achemine nos e-mails. Si vous activez les notifications, leur texte passe par Expo puis Apple ou Google, ou par le service de votre navigateur. Ces services peuvent se trouver hors de l’Union européenne.',
        'Quand vous ouvrez une carte, son fournisseur reçoit votre adresse réseau et la zone affichée. Si l’exploitant a activé les rapports d’erreur, Sentry reçoit des détails techniques lorsque l’application plante.',
      ],
      'Les cookies et votre appareil': [
        'Sur le web, un seul cookie maintient votre connexion. L’application garde aussi sur votre appareil vos derniers écrans et vos messages en attente, pour fonctionner hors ligne. La déconnexion les efface.',
      ],
      'Combien de temps': [
        'Un code de connexion dure 10 minutes, et une session 30 jours après sa dernière utilisation. La rue d’un rendez-vous à domicile est effacée 30 jours après celui-ci. Le reste est conservé jusqu’à ce que vous le supprimiez, ou supprimiez votre compte.',
        'Supprimer votre compte efface aussitôt vos informations, et leurs dernières traces sous 30 jours. Vos avis gardent leur note et leur texte, sans votre nom, et l’autre personne garde la date, la prestation et le prix de chaque rendez-vous. Un contact saisi à la main ou importé dans un carnet y reste. Les sauvegardes de l’exploitant contiennent d’anciennes copies jusqu’à leur remplacement.',
      ],
      'Vos droits': [
        'Depuis Compte, vous pouvez corriger votre profil, télécharger vos données et supprimer votre compte. Pour le reste, comme vous opposer à un usage de vos données ou le limiter, écrivez à l’exploitant. Vous pouvez aussi saisir votre autorité de protection des données : en France, la CNIL.',
      ],
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    lead: 'Tresse vous met en relation avec des stylistes qui exercent à leur compte. En l’utilisant, vous acceptez ces conditions.',
    sections: {
      'Le rôle de Tresse': [
        'Tresse présente des profils, organise des rendez-vous et transmet des messages. Le service est gratuit, n’encaisse ni paiement ni commission et n’emploie pas les stylistes.',
        'Un rendez-vous est un accord entre vous et votre styliste. Le paiement se fait sur place. Les stylistes répondent de leurs prix, de leur travail, ainsi que des qualifications, de l’immatriculation et de l’assurance que la loi leur demande.',
      ],
      'Votre compte': [
        'Un compte appartient à une personne majeure, qui peut réserver pour un enfant ou un proche. Quiconque lit vos e-mails peut se connecter à votre place : protégez votre boîte. Vous pouvez supprimer votre compte à tout moment.',
      ],
      'Les rendez-vous': [
        'Une demande retient son créneau pendant 24 heures, ou jusqu’à l’heure prévue si elle arrive avant. Elle devient un rendez-vous une fois acceptée.',
        'Chaque partie peut annuler ou proposer un autre horaire jusqu’au début du rendez-vous. Tresse ne facture rien pour cela. Merci de prévenir le plus tôt possible.',
        'Si votre rendez-vous est marqué comme non honoré, vous avez 30 jours pour le contester.',
      ],
      'Ce que vous publiez': [
        'Vos photos et vos textes restent à vous. Vous autorisez Tresse à les stocker et à les afficher dans le service et dans l’aperçu de ses liens. Ne publiez que votre propre travail, avec l’accord des personnes photographiées.',
        'Le harcèlement, les contenus haineux ou sexuels, les faux avis, le spam et les informations privées d’autrui sont interdits.',
      ],
      'Signalements et suspension': [
        'Vous pouvez signaler un avis, une photo, un profil, un message ou un rendez-vous, et bloquer n’importe qui. Une personne lit chaque signalement et peut masquer le contenu ou suspendre le compte.',
        'Une suspension est motivée et annule les rendez-vous à venir. Pour contester une décision, écrivez à l’exploitant.',
      ],
      Disponibilité: [
        'Le service peut être interrompu, et un rappel peut ne pas arriver. Rien dans ces conditions ne réduit les droits que vous donne le droit de la consommation.',
      ],
    },
  },
  ranking: {
    title: 'Avis et classement',
    lead: 'Personne ne peut payer pour apparaître, remonter dans les résultats ou faire retirer un avis.',
    sections: {
      'Qui apparaît': [
        'L’équipe de modération examine chaque candidature avant de publier le profil. C’est un choix fondé sur le travail présenté, pas un contrôle des diplômes ou de l’assurance.',
      ],
      'L’ordre des résultats': [
        'Avec un lieu, les stylistes les plus proches viennent en premier. Sans lieu, ou à distance égale, ce sont les meilleures notes.',
        'Pour ce classement, une note fondée sur peu d’avis est rapprochée de 4 sur 5, avec le poids de cinq avis : vingt bons avis pèsent ainsi plus qu’un seul avis parfait. Vos mots et vos filtres retirent des résultats sans en changer l’ordre.',
      ],
      'Pourquoi les avis sont vérifiés': [
        'Seule la personne qui a réservé sur Tresse peut donner son avis, une fois, dans les 30 jours après que le rendez-vous est terminé. Les rendez-vous saisis par les stylistes n’ouvrent pas droit à un avis. Nous n’offrons aucune contrepartie.',
        'Laisser un rendez-vous ouvert ne permet pas d’éviter un avis : il se termine tout seul après 48 heures. S’il est marqué comme non honoré, vous pouvez le contester.',
      ],
      'Comment les avis s’affichent': [
        'Les avis paraissent aussitôt, du plus récent au plus ancien, avec la prestation, le mois du rendez-vous et leur date. Les stylistes peuvent répondre une fois, mais pas modifier ni retirer un avis. La note affichée est la moyenne simple.',
        'Toute personne connectée peut signaler un avis. La modération le conserve ou le masque, et un avis masqué ne compte plus dans la note. Les avis restent en ligne aussi longtemps que le profil.',
      ],
    },
  },
  contact: {
    title: 'Nous contacter',
    lead: 'Écrivez-nous au sujet de votre compte, de vos données ou d’une décision de modération.',
    sections: {
      'Pour un rendez-vous': [
        'Votre styliste vous répondra plus vite : ouvrez le rendez-vous et envoyez-lui un message.',
      ],
      'Pour un contenu ou un comportement': [
        'Utilisez Signaler sur l’avis, la photo, le profil, le message ou le rendez-vous. La modération lit chaque signalement.',
      ],
      Crédits: [
        'Les lieux proviennent de GeoNames (CC BY 4.0), ainsi que de l’INSEE et de La Poste (Licence Ouverte). Les cartes du site utilisent les données des contributeurs d’OpenStreetMap.',
      ],
    },
  },
};
