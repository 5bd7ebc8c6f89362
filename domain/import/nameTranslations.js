/** The equipment suffix, as in "Squat (Barre)", in the languages that Hevy and Strong export. */
export const EQUIPMENT_TRANSLATIONS = {
  barbell:
    'barbell, barre, langhantel, barra, bilanciere, ' +
    'skivstång, sztanga, штанга, バーベル, 바벨, 杠铃, 槓鈴',
  dumbbell:
    'dumbbell, dumbbells, haltère, haltères, kurzhantel, kurzhanteln, mancuerna, mancuernas, ' +
    'halter, halteres, manubrio, manubri, hantel, hantlar, hantle, dambıl, гантель, гантели, ' +
    'ダンベル, 덤벨, 哑铃, 啞鈴',
  machine:
    'maschine, máquina, macchina, macchinario, maskin, maszyna, makine, multipresse, multipower, ' +
    'тренажер, マシン, 머신, 器械',
  cable: 'poulie, kabel, kabelzug, polea, polia, cabo, cavo, cavi, kablo, блок, ケーブル, 케이블',
  bodyweight: 'poids du corps, körpergewicht, peso corporal, corpo libero, lesté, assisté',
  otherEquipment: 'élastique, banda, elástico, disque, disco',
};

/** The common lifts in French, German, Spanish, Portuguese and Italian, by an English alias. */
export const MOVEMENT_TRANSLATIONS = {
  'bench press':
    'développé couché, bankdrücken, press de banca, press banca, supino, supino reto, panca piana',
  'incline bench press':
    'développé couché incliné, développé incliné, schrägbankdrücken, press de banca inclinado, ' +
    'supino inclinado, panca inclinata',
  'decline bench press':
    'développé couché décliné, développé décliné, negativbankdrücken, press de banca declinado, ' +
    'supino declinado, panca declinata',
  'close-grip bench press': 'développé couché prise serrée, enges bankdrücken, supino fechado',
  'chest fly': 'écarté, écarté couché, fliegende, aperturas, crucifixo, crucifixo reto, croci',
  squat: 'kniebeuge, kniebeugen, sentadilla, agachamento',
  'front squat': 'squat avant, frontkniebeuge, sentadilla frontal, agachamento frontal',
  'Bulgarian split squat':
    'squat bulgare, split squat bulgare, sentadilla búlgara, agachamento búlgaro',
  lunge: 'fente, fentes, ausfallschritt, ausfallschritte, zancada, zancadas, afundo, affondi',
  deadlift: 'soulevé de terre, kreuzheben, peso muerto, levantamento terra, stacco da terra',
  'Romanian deadlift':
    'soulevé de terre roumain, rumänisches kreuzheben, peso muerto rumano, ' +
    'levantamento terra romeno, stacco rumeno, stacco da terra rumeno',
  'sumo deadlift': 'soulevé de terre sumo, sumo kreuzheben, peso muerto sumo, stacco sumo',
  'hip thrust': 'poussée de hanches, empuje de caderas, elevação pélvica',
  'bent-over row':
    'rowing, rowing buste penché, rowing haltère, vorgebeugtes rudern, remo inclinado, ' +
    'remo con mancuerna, remada curvada, rematore',
  'barbell row': 'rowing barre, langhantelrudern, remo con barra',
  shrug: 'haussement d’épaules, schulterheben, encogimiento de hombros, encolhimento, scrollate',
  'overhead press':
    'développé militaire, développé épaules, presse épaules, schulterdrücken, schulterpresse, ' +
    'press militar, press de hombros, desenvolvimento, lento avanti',
  'lateral raise':
    'élévation latérale, élévations latérales, seitheben, elevación lateral, ' +
    'elevaciones laterales, elevação lateral, alzate laterali',
  'front raise':
    'élévation frontale, frontheben, elevación frontal, elevação frontal, alzate frontali',
  'rear delt fly': 'oiseau, crucifixo invertido',
  'biceps curl': 'bizepscurl, bizepscurls, curl de bíceps, rosca direta, curl bicipiti',
  'hammer curl': 'curl marteau, hammercurl, curl martillo, rosca martelo, curl a martello',
  'preacher curl': 'curl pupitre, curl predicador, rosca scott',
  'skull crusher': 'barre au front, press francés, tríceps testa',
};
