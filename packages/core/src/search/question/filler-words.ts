/** Indexed, since each can be what someone looks for, but in a sentence they only frame it. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(
  `again ago all already also anyone anything ask asked can came come coming current currently detail details e email
  emails ever find get give going got happen happening info information just kind know let like
  look looking mail mails many may mention mentioned message messages might much must need needed
  needs no not now off one out please regarding remind said say says search send sent shall show
  some someone something still stuff supposed tell thing things told up us use want wanted will
  write wrote yet`.split(/\s+/),
);

/** Japanese that asks or frames, with the particle before it. It is taken out of the question. */
export const FILLER_PHRASES = new RegExp(
  [
    '(?:を|について)?(?:教え|おしえ|探し|さがし|見せ|みせ|調べ|検索し)て(?:ください|下さい|ほしい|欲しい|くれ)?',
    '(?:を|が)?(?:知り|見)たい',
    '(?:から|に)(?:もらった|届いた|来た|きた|送られて(?:きた|来た))',
    'について|に関して|に関する|における|において',
    '(?:は|が|って)?(?:いつ(?:から|まで|ごろ|頃)?|どこ|どちら|どっち|いくら|いくつ|だれ|どれ(?:くらい|ぐらい)?|どのくらい|どのよう[なに]|どんな|どうして|なぜ)',
    '(?:は|が|って)?(?:何(?:時|日|曜日?)|なんじ|何|誰)',
    '(?:は|が|って)(?:なに|なん|どう|どの)',
    '(?:です|でした|でしょう|だった|だろう|ます|ました|ません|である|なの)(?:か|っけ)?|だっけ|っけ|ください|下さい',
    'の(?:メール|めーる|やつ|件|こと)|メール$|やつ$|ある$|かな$|って$',
  ].join('|'),
  'g',
);
