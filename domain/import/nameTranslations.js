// Hevy exports its exercise names in the phone's language. Each English term lists its French,
// German, Spanish, Portuguese and Italian spellings; the commonest also have other languages.

const EQUIPMENT = {
  barbell:
    'barre, langhantel, LH, barra, bilanciere, skivstång, sztanga, штанга, штанги, штангой, ' +
    'バーベル, 바벨, 杠铃, 槓鈴',
  dumbbell:
    'haltère, haltères, kurzhantel, kurzhanteln, KH, mancuerna, mancuernas, halter, halteres, ' +
    'manubrio, manubri, hantel, hantlar, hantle, dambıl, гантель, гантели, гантелей, гантелями, ' +
    'ダンベル, 덤벨, 哑铃, 啞鈴',
  'EZ bar': 'barre EZ, SZ, SZ Stange, barra EZ, barra Z, barra W, bilanciere EZ',
  'trap bar': 'barre hexagonale, barra hexagonal',
  'T bar': 'barre en T, T Stange, barra T',
  machine:
    'maschine, máquina, macchina, macchinario, maskin, maszyna, makine, тренажер, マシン, 머신, 器械',
  smith: 'guided, barre guidée, multipresse, multi press, multipower, barra guiada, смит, смита',
  cable:
    'poulie, prise barre, kabel, kabelzug, seilzug, polea, cuerda, polia, cabo, corda, cavo, ' +
    'cavi, kablo, блок, ケーブル, 케이블',
  bodyweight:
    'weighted, poids du corps, lesté, lestée, assisté, körpergewicht, gewichtet, peso corporal, ' +
    'peso añadido, asistido, asistida, corpo libero',
  band: 'élastique, banda, elástico',
  plate: 'disque, disco, anilha',
};

const LIFTS = {
  press: 'développé, presse, drücken, spinte',
  'bench press':
    'développé couché, bankdrücken, flachbankdrücken, press de banca, supino, supino reto, ' +
    'panca piana, жим лежа, ベンチプレス, 벤치 프레스, 벤치프레스, 卧推',
  'incline bench press': 'schrägbankdrücken, panca inclinata',
  'decline bench press': 'negativbankdrücken, negativ bankdrücken, panca declinata',
  'overhead press': 'schulterdrücken, schulterpresse, desenvolvimento, lento avanti, жим стоя',
  'Arnold press': 'desenvolvimento Arnold',
  'chest fly': 'écarté, écartés, écarté couché, fliegende, aperturas, crucifixo, croci',
  'rear delt fly': 'oiseau, vuelos posteriores, crucifixo invertido',
  'lateral raise':
    'élévation latérale, élévations latérales, seitheben, elevación lateral, ' +
    'elevación laterales, elevaciones laterales, elevação lateral, alzate laterali',
  'front raise':
    'élévation frontale, frontheben, elevación frontal, elevação frontal, alzate frontali',
  shrug: 'haussement d’épaules, schulterheben, encogimiento, encolhimento, scrollate',
  row: 'rudern, remo, remada, rematore',
  'bent-over row':
    'rowing penché, rowing buste penché, remo inclinado, remada curvada, rematore inclinato',
  'barbell row': 'rowing barre, rowing barbell, langhantelrudern',
  'dumbbell row': 'rowing haltère, rowing dumbbell, kurzhantelrudern, serrote',
  'T bar row': 'rowing T bar, remo en punta',
  'upright row':
    'rowing debout, rowing menton, tirage menton, aufrechtes rudern, remo al mentón, ' +
    'remo vertical, remada alta',
  squat:
    'kniebeuge, kniebeugen, sentadilla, agachamento, присед, приседания, スクワット, 스쿼트, 深蹲',
  'back squat': 'agachamento livre',
  'front squat': 'squat avant, frontkniebeuge, sentadilla frontal, agachamento frontal',
  lunge: 'fente, fentes, ausfallschritt, ausfallschritte, zancada, zancadas, afundo, affondi',
  deadlift:
    'soulevé de terre, kreuzheben, peso muerto, levantamento terra, stacco, stacco da terra, ' +
    'становая тяга, デッドリフト, 데드리프트, 硬拉',
  'good morning': 'buenos días',
  'hip thrust':
    'relevé de bassin, poussée de hanches, impulso de cadera, empuje de caderas, elevação pélvica',
  'glute bridge': 'pont fessier, puente de glúteos',
  'calf raise': 'extension mollets, wadenheben, elevación de gemelos, elevação de panturrilha',
  curl: 'rosca, rosca direta',
  'biceps curl': 'bizepscurl, bizepscurls',
  'hammer curl': 'hammercurl, hammercurls',
  'triceps extension': 'trizepsdrücken, trizepsstrecken',
  'skull crusher': 'barre au front, press francés, tríceps testa',
  kickback: 'patada, coice',
};

const MODIFIERS = {
  incline: 'incliné, inclinés, inclinado, inclinada, inclinadas, inclinato',
  decline: 'décliné, declinado, declive, declinato',
  seated: 'assis, sitzend, sitzendes, sentado, seduto',
  standing: 'debout, stehend, stehendes, de pie, em pé, in piedi',
  'bent-over': 'vorgebeugt, vorgebeugtes',
  'chest-supported': 'apoyo de pecho',
  'one-arm': 'un bras, einarmig, einarmiges, un brazo',
  'close-grip': 'prise serrée, enger griff, enges, agarre cerrado, fechado, presa stretta',
  'stiff-leg': 'jambes tendues, gestrecktes, piernas rectas',
  walking: 'marchées, caminando',
  reverse: 'inversé, invertido, inversa',
  military: 'militaire, militar',
  Romanian: 'roumain, rumänisches, rumano, romeno, rumeno',
  Bulgarian: 'bulgare, bulgarische, búlgara, búlgaro',
  goblet: 'gobelet',
  hammer: 'marteau, martillo, martelo, martello',
  preacher: 'pupitre, predicador',
  concentration: 'concentré, concentración, concentrada, concentrato',
  extension: 'extensão, estensione',
  shoulder: 'épaules, hombros',
  biceps: 'bizeps, bicipiti',
  triceps: 'trizeps, tricipiti',
};

// These are translated so that the preview can say why it leaves them out.
const UNTRACKED_MOVEMENTS = {
  'leg press': 'presse à cuisses, beinpresse, press de piernas',
  'leg extension': 'extension jambes, beinstrecken, beinstrecker, extensión de pierna',
  'leg curl': 'beinbeugen, beinbeuger, curl de pierna, curl de piernas',
  'leg raise': 'relevé de jambe, relevé de jambes, beinheben, elevación de piernas',
  'cable pulldown': 'tirage poitrine, tirage vertical, latzug, jalón, puxada',
  'cable row': 'rowing poulie, tirage horizontal',
  'seated row': 'rowing assis',
  'pull-up':
    'traction, tractions, traction barre, tractions barre, barre fixe, klimmzug, klimmzüge, ' +
    'dominada, dominadas, barra fixa, trazione, trazioni',
  'push-up': 'pompes, liegestütz, liegestütze, flexiones, flexão',
  'toes to bar': 'pies a barra',
  dip: 'fondo, fondos',
  plank: 'planche, gainage, plancha, prancha',
  treadmill: 'tapis de course, laufband, cinta de correr, esteira',
};

export const NAME_TRANSLATIONS = { ...EQUIPMENT, ...LIFTS, ...MODIFIERS, ...UNTRACKED_MOVEMENTS };

/** Articles and prepositions of the same languages, as `splitWords` returns them. */
export const FOREIGN_STOP_WORDS = new Set(
  'a al alla au avec com con da de del di du el em en la mit na'.split(' '),
);
