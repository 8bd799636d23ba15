/** From day care to university, and lessons. */
export const SCHOOL = `
school, 学校 (がっこう) > elementary, primary, academy, pupils, principal, 小学校, 中学, 高校, 保護者, headteacher, classroom, homeroom, 担任, 学年
primary school, elementary, grade school, 小学校 (しょうがっこう) > 児童
secondary school, high school, middle school, junior high, 中学, 高校, 高等学校 (ちゅうがく, こうこう, こうとうがっこう) > 生徒
nursery, daycare, day care, childcare, child care, preschool, kindergarten, early learning, 保育園, 幼稚園, こども園, 保育所 (kindy, kinder, creche, pre k, ほいくえん, ようちえん, 保育園代, 園, day nursery, こどもえん, ほいくしょ, ほいくえんだい, creche fees, お迎え時間) > 園児, 登園, 園長, 保育, montessori, toddler, key worker, コドモン, 連絡帳
after school, aftercare, wraparound care, breakfast club, oshc, extended day, 学童, 放課後, 児童クラブ (afterschool, がくどう, after care, 学童代, ほうかご, じどうくらぶ, がくどうだい) > 延長保育, 育成室
babysitter, nanny, childminder, sitter, babysitting, au pair, ベビーシッター, シッター > 一時保育
university, college, 大学 (uni, だいがく) > campus, semester, undergraduate, 学部, fafsa, ucas, bursar, 学務
teacher, tutor, instructor, 先生, 担任, 講師 (せんせい, たんにん, class teacher, 担任の先生) > 教諭, classroom, homeroom
principal, headteacher, head teacher, headmaster, 校長, 園長
student, pupil, 生徒, 児童, 学生 (せいと, がくせい)
parent, guardian, 保護者 (親, ほごしゃ) > families, carers
parents evening, parent teacher conference, parent teacher interview, parent conference, 個人面談, 三者面談, 懇談, 保護者会 (parent teacher, teacher meeting, teacher conference, ほごしゃかい, meet the teacher, 先生との面談, 個別懇談, 二者面談, 面談, こじんめんだん, さんしゃめんだん, こんだん, こべつこんだん, にしゃめんだん, めんだん) > conferences, consultation evening, 個別面談
open day, open evening, open house, back to school night, 授業参観, 参観, 学校公開, 学校説明会 (さんかん, 参観日, じゅぎょうさんかん, がっこうこうかい, がっこうせつめいかい, さんかんび) > オープンキャンパス
pta, pto, parent association, 父母会, 保護者会 (p and c, ふぼかい, ほごしゃかい) > volunteers, 役員
field trip, school trip, excursion, class trip, outing, 遠足, 校外学習, 社会科見学 (えんそく, class outing, 社会見学, こうがいがくしゅう, しゃかいかけんがく, しゃかいけんがく) > permission, packed lunch, chaperone, お弁当, coach, museum, zoo, educational visit
school camp, residential trip, 修学旅行, 林間学校, 宿泊学習, 移動教室, 自然教室 (しゅうがくりょこう, りんかんがっこう, しゅくはくがくしゅう, いどうきょうしつ, しぜんきょうしつ) > kit list, 持ち物
permission slip, consent form, permission form, permission note, 同意書, 承諾書 (どういしょ, form to sign, trip form, しょうだくしょ) > waiver, consent, permission, 参加同意
sports day, field day, athletics carnival, sports carnival, 運動会, 体育祭, 体育大会 (うんどうかい, かけっこ, たいいくさい, たいいくたいかい) > スポーツフェスティバル, 徒競走
school play, nativity, school concert, 学芸会, 発表会, お遊戯会, 音楽会 (はっぴょうかい, がくげいかい, おゆうぎかい, おんがくかい) > costume, performance, 衣装
school fair, fete, school festival, 文化祭, 学園祭, バザー (ぶんかさい, がくえんさい) > bake sale, stall
picture day, school photos, photo day, class photo, 集合写真, 写真販売 (school pictures, school photo, しゅうごうしゃしん, しゃしんはんばい) > portraits, retake, lifetouch, photographer
school lunch, school dinners, school meals, cafeteria, canteen, lunch account, 給食 (lunch money, dinner money, tuckshop, tuck shop, きゅうしょく, hot lunch, hot dinners) > meal account, 献立, parentpay, myschoolbucks, nutrition services
packed lunch, lunchbox, lunch box, sack lunch, 弁当 (べんとう, お弁当, おべんとう) > 水筒, 昼食
上履き, 上靴, indoor shoes, plimsolls (うわばき, 上ばき, うわぐつ)
連絡帳, 連絡ノート, home diary (れんらくちょう, れんらくのーと)
名札, ゼッケン, name labels, name tags (名前シール, なふだ, なまえしーる) > 記名
uniform, 制服 (せいふく, school clothes, 学生服, がくせいふく) > blazer, dress code, 採寸, schoolwear, polo
pe kit, gym clothes, sports uniform, 体操服, 体操着 (たいそうふく, たいそうぎ) > 上履き
school supplies, supply list, stationery, 学用品, 文房具, 文具 (ぶんぼうぐ, がくようひん, ぶんぐ) > 教材
school bag, backpack, rucksack, ランドセル, リュック (通学かばん)
textbook, course materials, 教科書, 教材 (きょうかしょ, きょうざい) > workbook, テキスト
homework, assignment, coursework, 宿題, 課題 (しゅくだい, hw, reading log) > worksheet, essay, google classroom, ドリル
test, exam, examination, 試験, テスト (quiz, しけん) > assessment, 模試, 検定, 受験, naplan, gcse, psat
英検, 実用英語技能検定, eiken (えいけん) > 一次試験, 二次試験
漢検, 漢字検定 (かんけん, かんじけんてい)
toeic, トーイック > 公開テスト
entrance exam, admissions, 入試, 受験, 入学試験 (じゅけん, にゅうし, にゅうがくしけん, eleven plus, 11 plus, 中学受験, 中受, 高校受験) > 出願, 願書, 合格, 受験番号
mock exam, practice test, 模試, 模擬試験 (mocks, もし, もぎしけん) > 偏差値
合格, 合否, exam results, pass mark (passed, 受か, ごうかく, ごうひ) > congratulations
report card, school report, progress report, grades, 成績, 通知表 (marks, 通信簿, せいせき, school results, あゆみ, つうちひょう, つうしんぼ) > transcript, gpa, gradebook, semester report
absent, absence, 欠席 (off school, off sick, 休み, 休む, けっせき, missed school, missed class, miss school, stayed home, sick day, skipped, 休んだ, やすむ, お休み, 欠席連絡, けっせきれんらく) > attendance, 出席停止, unexcused, excused, not in school
tardy, late arrival, 遅刻 (ちこく, late to school, late for school, 遅れて登校) > attendance
early dismissal, early release, early finish, half day, 早退, 短縮授業, minimum day (そうたい, out early, finish early, early pickup, 早帰り, 午前授業, たんしゅくじゅぎょう, ごぜんじゅぎょう) > 下校, dismissal
dismissal, pickup, home time, お迎え, 下校, 降園 (school run, 迎え, おむかえ, げこう, pick up time, collect from school, 帰る時間, 下校時間, 下校時刻) > 引き渡し, car line
late pickup, late collection, 延長保育, 延長料金 (picked up late, えんちょうほいく) > late fee
non uniform day, mufti day, spirit day, pajama day, book week, world book day (dress up day, own clothes, free dress) > costume
school assembly, 朝会, 全校集会 (assembly)
終業式, 修了式, last day of school, end of term (term ends, school ends, しゅうぎょうしき) > 下校
振替休日, 振替休業, 代休 (ふりかえきゅうじつ, だいきゅう, 振休)
水泳教室, スイミングスクール, swim school, swimming lessons, swim lessons (すいえいきょうしつ, スイミング代, プール代) > スイミング, 進級
school closure, school closed, snow day, 休校, 休園, 学級閉鎖 (no school, きゅうこう, school shut, school off, 学校休み, 学校が休み, 学校の休み, きゅうえん, がっきゅうへいさ, 学校やすみ, がっこうやすみ) > 臨時休業, non attendance, inset, 振替休業, 学年閉鎖
inset day, pupil free day, teacher workday, staff development day, professional development day, institute day, student free day (teacher training day, curriculum day, no school, day off school) > non attendance
semester, 学期 (がっき, term) > term dates, 始業式, 終業式, term time
school holidays, half term, spring break, winter break, summer break, summer holidays, summer vacation, 長期休み (break up, ちょうきやすみ) > term dates, 夏休み, 冬休み, 春休み
夏休み, 夏季休業, 夏季休暇, 夏期休暇, summer break, summer holidays (なつやすみ, かききゅうぎょう, かききゅうか) > お盆
冬休み, 冬季休業, 年末年始, winter break, christmas holidays (ふゆやすみ, とうききゅうぎょう, ねんまつねんし)
first day of school, back to school, 始業式, 新学期 (school starts, しぎょうしき, しんがっき) > term dates
入学, 入園, school place, enrolment, enrollment (にゅうがく, starting school, 入学式, 入園式, にゅうえん, にゅうがくしき, にゅうえんしき) > orientation, admissions, 就学, 新入生, 入学説明会, 就学時
graduation, commencement, 卒業, 卒園 (grad, そつぎょう, 卒業式, 卒園式, そつえん, そつぎょうしき, そつえんしき) > diploma, gown, leavers, 謝恩会
prom, school dance, school disco, school formal
yearbook, 卒業アルバム (卒アル, そつぎょうあるばむ, そつある)
school bus, スクールバス, 園バス, 通園バス (えんばす, つうえんばす) > bus route
school fees, tuition, course fee, 授業料, 学費, 月謝, 受講料, 保育料 (げっしゃ, がくひ, お月謝, レッスン代, レッスン料, 月謝代, 習い事代, 塾代, 塾の費用, 保育園代, 幼稚園代, daycare bill, nursery fees, lesson fees, じゅぎょうりょう, じゅこうりょう, ほいくりょう, おげっしゃ, れっすんだい, れっすんりょう, げっしゃだい, ならいごとだい, じゅくだい, ほいくえんだい, ようちえんだい) > bursar, 教材費, 納入, term fees, 会費
scholarship, bursary, financial aid, student loan, student finance, 奨学金 (しょうがくきん) > grant, 就学援助, fafsa
class, lesson, 授業, レッスン, 教室, 講座 (じゅぎょう, 習い事, ならいごと, お稽古, course, きょうしつ, おけいこ) > workshop, 受講
makeup lesson, make up class, catch up lesson, 振替, 振り替え, 補講, makeup class (ふりかえ, replacement lesson, 代わりのレッスン, ほこう)
trial lesson, taster, trial class, 体験 (たいけん) > 見学
tutoring, tutor, cram school, 学習塾, 家庭教師, 予備校, 個別指導, 進学塾, 塾 (じゅく, 塾代, がくしゅうじゅく, かていきょうし, よびこう, こべつしどう, しんがくじゅく, じゅくだい) > 講習, 模試, 塾生, ゼミ, kumon, 公文, 進学教室
公文, kumon (くもん)
summer camp, day camp, holiday club, holiday camp, vacation care, サマーキャンプ, サマースクール (camp, holiday care, camp fees) > campers, 夏期講習, ymca
club, extracurricular, 部活, クラブ, サークル (ぶかつ, 部活動, 部費, ぶかつどう) > 顧問, 部員, 合宿, 遠征
maths, math, mathematics, 算数, 数学 (さんすう, すうがく) > algebra
english class, english lesson, 英会話, 英語 (えいご, えいかいわ) > 英検
science, 理科, 科学 (かがく) > biology, chemistry, physics
calligraphy, 書道, 習字 (しゅうじ, しょどう)
abacus, そろばん, 珠算 (しゅざん)
dorm, dormitory, student housing, residence hall, 学生寮 (寮, halls, がくせいりょう, りょう) > 入寮
study abroad, exchange student, 留学 (りゅうがく) > homestay, ホームステイ
bullying, いじめ > incident
detention, behaviour, behavior, 生活指導 (in trouble, せいかつしどう) > conduct
special needs, learning support, iep, 特別支援, 通級 (sen, とくべつしえん, つうきゅう) > senco
school newsletter, 学校だより, 学年だより, 園だより, 学級通信 (おたより, お便り, プリント, がっこうだより, がくねんだより, えんだより, がっきゅうつうしん)
library, 図書館, 図書室 (としょかん, library book, 借りた本, 図書館の本, 予約した本, 予約本, としょしつ, かりたほん, よやくしたほん, よやくほん) > overdue, borrowed, 貸出, 返却, 予約資料, hold, checked out, renewals, 取り置き
library hold, hold available, reserved item, 予約資料, 取り置き (book ready, reserved book, book on hold, よやくしりょう, とりおき) > library, 図書館
引き渡し訓練, 引き取り訓練, reunification drill (ひきわたしくんれん, ひきとりくんれん) > 避難訓練
プール開き, 水泳指導, 水泳学習, プールカード (ぷーるびらき, すいえいしどう, すいえいがくしゅう)
芋掘り, いもほり, 芋ほり > さつまいも
登校, 登園, 通学 (school drop off, とうえん, つうがく) > 通学路, 登校班
旗当番, 旗振り, 見守り当番, crossing guard, lollipop lady (はたとうばん, はたふり, みまもりとうばん) > 通学路
book fair, book order, 図書販売 (としょはんばい) > 絵本
spelling bee, science fair, 自由研究 (じゆうけんきゅう) > project
class parent, room parent, class rep, クラス役員, 学級委員 (くらすやくいん, がっきゅういいん)
school nurse, sick bay, 保健室, 保健だより (ほけんだより, ほけんしつ) > 養護
home visit, 家庭訪問 (かていほうもん)
集金, 教材費, 学年費, 諸会費, 学校徴収金, school contribution (しゅうきん, きょうざいひ, がくねんひ, しょかいひ) > 口座振替
給食費, lunch balance, meal balance, meal account (給食代, きゅうしょくひ, きゅうしょくだい) > cafeteria, 給食, 口座振替
夏期講習, 冬期講習, 春期講習, summer school, holiday course (かきこうしゅう, 夏季講習, とうきこうしゅう, しゅんきこうしゅう)
admission ticket, exam entry, 受験票 (じゅけんひょう) > 試験会場
transcript, diploma, 成績証明, 卒業証明, 修了証 (せいせきしょうめい, そつぎょうしょうめい, しゅうりょうしょう)
online course, elearning, e learning, 通信教育, オンライン講座, eラーニング (つうしんきょういく, おんらいんこうざ)
language class, language school, 語学 (ごがく) > spanish, french, 英会話
`;
