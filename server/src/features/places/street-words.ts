const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** What comes before the name of a street, a building or a host: "rue Myrha", "chez Awa". */
export const OPENS_STREET = wordSet(`
  rue ruelle avenue av ave boulevard bd bld blvd boul allee allees impasse imp chemin route rte
  place pl square quai cours passage sentier sente voie faubourg fbg esplanade promenade traverse
  montee venelle chaussee parvis rond mail villa cite residence res resid lotissement lot lieudit
  lieu hameau zac za zi batiment bat immeuble imm escalier esc etage appartement appart appt apt
  app chez calle via rua
`);

/** What comes after the name of a street in English: "Rye Lane". */
export const CLOSES_STREET = wordSet(`
  street road rd lane ln drive way close crescent terrace court gardens highway parkway strasse
  avenue av ave boulevard blvd place pl square
`);

/** Words of a street's name that need another word after them: "rue du Faubourg Saint-Denis". */
export const LEADS_ON = wordSet(`
  de du des d la le les l et en au aux sur sous saint sainte faubourg fbg porte pont point gare
  general marechal docteur president vieux vieille grand grande petit petite dit of the
`);

/** The number that follows these is not a postcode. */
export const OPENS_POSTBOX = wordSet(
  'bp cs tsa box cedex flat unit suite code digicode interphone',
);

/** Words that say nothing about which place is meant. */
export const FILLERS = wordSet(`
  a au aux de du d la le les l en in dans vers pres near the bis ter no n f cedex arrondissement
  arrdt arrt arr centre center ville city
`);
