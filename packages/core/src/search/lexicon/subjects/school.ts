/** From day care to university, and lessons. */
export const SCHOOL = `
school, 学校 (がっこう) > elementary, primary, academy, pupils, principal, 小学校, 中学, 高校, 保護者
primary school, elementary, grade school, 小学校 (しょうがっこう) > 児童
secondary school, high school, middle school, junior high, 中学, 高校, 高等学校 (ちゅうがく, こうこう) > 生徒
nursery, daycare, day care, childcare, child care, preschool, kindergarten, early learning, 保育園, 幼稚園, こども園, 保育所 (kindy, kinder, creche, pre k, ほいくえん, ようちえん) > 園児, 登園, 園長, 保育
after school, aftercare, wraparound care, breakfast club, oshc, extended day, 学童, 放課後, 児童クラブ (afterschool, がくどう) > 延長保育
babysitter, nanny, childminder, sitter, babysitting, au pair, ベビーシッター, シッター > 一時保育
university, college, 大学 (uni, だいがく) > campus, semester, undergraduate, 学部
teacher, tutor, instructor, 先生, 担任, 講師 (せんせい, たんにん) > 教諭
principal, headteacher, head teacher, headmaster, 校長, 園長
student, pupil, 生徒, 児童, 学生 (せいと)
parent, guardian, 保護者 (親, ほごしゃ) > families, carers
parents evening, parent teacher conference, parent teacher interview, parent conference, 個人面談, 三者面談, 懇談, 保護者会 (parent teacher, teacher meeting, teacher conference, ほごしゃかい) > conferences, 面談
open day, open evening, open house, back to school night, 授業参観, 参観, 学校公開, 学校説明会 (さんかん, 参観日) > オープンキャンパス
pta, pto, parent association, 父母会, 保護者会 (p and c) > volunteers, 役員
field trip, school trip, excursion, class trip, outing, 遠足, 校外学習, 社会科見学 (えんそく) > permission, packed lunch, chaperone, お弁当
school camp, residential trip, 修学旅行, 林間学校, 宿泊学習, 移動教室, 自然教室 (しゅうがくりょこう) > kit list, 持ち物
permission slip, consent form, permission form, permission note, 同意書, 承諾書 (どういしょ) > waiver, consent
sports day, field day, athletics carnival, sports carnival, 運動会, 体育祭, 体育大会 (うんどうかい)
school play, nativity, school concert, 学芸会, 発表会, お遊戯会, 音楽会 (はっぴょうかい) > costume, performance, 衣装
school fair, fete, school festival, 文化祭, 学園祭, バザー (ぶんかさい) > bake sale, stall
picture day, school photos, photo day, class photo, 集合写真, 写真販売 (school pictures) > portraits, retake
school lunch, school dinners, school meals, cafeteria, canteen, lunch account, 給食 (lunch money, dinner money, tuckshop, tuck shop, きゅうしょく) > meal account, 献立
packed lunch, lunchbox, lunch box, sack lunch, 弁当 (べんとう) > 水筒
uniform, 制服 (せいふく) > blazer, dress code, 採寸
pe kit, gym clothes, sports uniform, 体操服, 体操着 (たいそうふく) > 上履き
school supplies, supply list, stationery, 学用品, 文房具, 文具 (ぶんぼうぐ) > 教材
school bag, backpack, rucksack, ランドセル, リュック
textbook, course materials, 教科書, 教材 (きょうかしょ) > workbook, テキスト
homework, assignment, coursework, 宿題, 課題 (しゅくだい) > worksheet, essay
test, exam, examination, 試験, テスト (quiz, しけん) > assessment, 模試, 検定, 受験
entrance exam, admissions, 入試, 受験, 入学試験 (じゅけん, にゅうし) > 出願, 願書, 合格
mock exam, practice test, 模試, 模擬試験 (mocks, もし) > 偏差値
合格, 合否, exam results, pass mark (passed, 受か, ごうかく) > congratulations
report card, school report, progress report, grades, 成績, 通知表 (marks, 通信簿, せいせき) > transcript, gpa
absent, absence, 欠席 (off school, off sick, 休み, 休む, けっせき) > attendance, 出席停止
tardy, late arrival, 遅刻 (ちこく) > attendance
early dismissal, early release, early finish, half day, 早退, 短縮授業 (そうたい) > 下校
dismissal, pickup, home time, お迎え, 下校, 降園 (school run, 迎え, おむかえ) > 引き渡し
school closure, school closed, snow day, 休校, 休園, 学級閉鎖 (no school, きゅうこう) > 臨時休業
inset day, pupil free day, teacher workday, staff development day, professional development day (teacher training day, curriculum day)
term, semester, 学期 (がっき) > term dates, 始業式, 終業式
school holidays, half term, spring break, winter break, summer break, summer holidays, summer vacation, 長期休み (break up) > term dates, 夏休み, 冬休み, 春休み
夏休み, 夏季休業, 夏季休暇, 夏期休暇, summer break, summer holidays (なつやすみ) > お盆
冬休み, 冬季休業, 年末年始, winter break, christmas holidays (ふゆやすみ)
first day of school, back to school, 始業式, 新学期 (school starts) > term dates
入学, 入園, school place, enrolment, enrollment (にゅうがく, starting school) > orientation, admissions, 就学, 新入生
graduation, commencement, 卒業, 卒園 (grad, そつぎょう) > diploma, gown, leavers, 謝恩会
prom, school dance, school disco, school formal
yearbook, 卒業アルバム (卒アル)
school bus, スクールバス, 園バス, 通園バス > bus route
school fees, tuition, course fee, 授業料, 学費, 月謝, 受講料, 保育料 (げっしゃ, がくひ) > bursar, 教材費, 納入
scholarship, bursary, financial aid, student loan, student finance, 奨学金 (しょうがくきん) > grant, 就学援助
class, lesson, course, 授業, レッスン, 教室, 講座 (じゅぎょう, 習い事, ならいごと, お稽古) > workshop, 受講
makeup lesson, make up class, catch up lesson, 振替, 振り替え, 補講 (ふりかえ)
trial lesson, taster, trial class, 体験 (たいけん) > 見学
tutoring, tutor, cram school, 学習塾, 家庭教師, 予備校, 個別指導, 進学塾 (塾, じゅく, 塾代) > 講習, 模試, 塾生, ゼミ
summer camp, day camp, holiday club, holiday camp, vacation care, サマーキャンプ, サマースクール (camp) > campers, 夏期講習
club, extracurricular, 部活, クラブ, サークル (ぶかつ) > 顧問, 部員, 合宿
maths, math, mathematics, 算数, 数学 (さんすう) > algebra
english class, english lesson, 英会話, 英語 (えいご, えいかいわ) > 英検
science, 理科, 科学 > biology, chemistry, physics
calligraphy, 書道, 習字 (しゅうじ)
abacus, そろばん, 珠算
dorm, dormitory, student housing, residence hall, 学生寮 (寮, halls) > 入寮
study abroad, exchange student, 留学 (りゅうがく) > homestay, ホームステイ
bullying, いじめ > incident
detention, behaviour, behavior, 生活指導 (in trouble) > conduct
special needs, learning support, iep, 特別支援, 通級 (sen) > senco
school newsletter, 学校だより, 学年だより, 園だより, 学級通信 (おたより, お便り, プリント)
library, 図書館, 図書室 (としょかん) > overdue, borrowed, 貸出, 返却, 予約資料
book fair, book order, 図書販売 > 絵本
spelling bee, science fair, 自由研究 > project
class parent, room parent, class rep, クラス役員, 学級委員
school nurse, sick bay, 保健室, 保健だより (ほけんだより) > 養護
home visit, 家庭訪問 (かていほうもん)
集金, 教材費, 学年費, 諸会費, 学校徴収金, school contribution (しゅうきん) > 口座振替
給食費, lunch balance, meal balance, meal account (給食代, きゅうしょくひ) > cafeteria, 給食, 口座振替
夏期講習, 冬期講習, 春期講習, summer school, holiday course (かきこうしゅう, 夏季講習)
admission ticket, exam entry, 受験票 (じゅけんひょう) > 試験会場
transcript, diploma, 成績証明, 卒業証明, 修了証
online course, elearning, e learning, 通信教育, オンライン講座, eラーニング
language class, language school, 語学 > spanish, french, 英会話
`;
