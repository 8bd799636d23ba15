/** Jobs, pay, leave and meetings. */
export const WORK = `
job, employment, vacancy, 仕事, 求人 (work, しごと, position, role, きゅうじん) > career, hiring, 採用, 勤務
job application, job search, 応募, 転職, 就職 (job hunting, 就活, てんしょく, おうぼ, しゅうしょく, しゅうかつ) > candidate, recruiter, interview, 選考, エントリー
cv, curriculum vitae, 履歴書, 職務経歴書 (りれきしょ, resume, しょくむけいれきしょ) > cover letter
interview, 面接 (めんせつ, phone screen, 面接日) > candidate, hiring manager, recruiter, 選考, 面談, 一次選考, 最終選考
job offer, offer letter, offer of employment, 内定, 採用通知 (ないてい, さいようつうち, got the job, 採用, さいよう) > start date, salary, 労働条件, 入社, pleased to offer
recruiter, recruitment, headhunter, talent acquisition, 採用担当, 転職エージェント (さいようたんとう) > スカウト
onboarding, induction, orientation, new starter, new hire, 入社 (first day, new job, にゅうしゃ) > start date
resign, resignation, 退職, 辞職 (quit, leaving, たいしょく, 辞め, じしょく) > last day, notice period, 最終出社
redundancy, layoff, laid off, 解雇 (fired, sacked, リストラ, クビ, かいこ, severance) > 退職金
salary, wage, payroll, 給料, 給与, 賃金 (pay, payday, income, きゅうりょう, 年収, 手取り, バイト代, お給料, 給料日, 月給, きゅうよ, ちんぎん, ねんしゅう, ばいとだい, おきゅうりょう, きゅうりょうび, げっきゅう, get paid, got paid) > payslip, net pay, 支給, direct deposit, gross pay, 支給日
payslip, pay slip, pay stub, paystub, paycheck, pay statement, earnings statement, pay advice, 給与明細, 給料明細 (wage slip, paycheque, wages slip, 給料の明細, きゅうよめいさい, きゅうりょうめいさい) > payroll, net pay, adp, workday, ytd, 支給額
pay rise, pay raise, salary increase, salary review, merit increase, 昇給, 給与改定 (raise, 賃上げ, しょうきゅう, きゅうよかいてい) > compensation
bonus, ボーナス, 賞与 (しょうよ, ボーナス支給) > incentive, 一時金
昇進, 昇格 (しょうしん, promotion, promoted, しょうかく) > 辞令, new title
異動, 転勤, reassignment (job transfer, いどう, てんきん, secondment) > 辞令, 赴任, 配属
performance review, appraisal, annual review, 人事評価, 評価面談, 人事考課 (じんじひょうか, ひょうかめんだん, じんじこうか) > self assessment, 目標設定
annual leave, time off, day off, pto, leave request, vacation request, holiday request, 有給, 有休, 休暇, 年休 (leave, 休み, ゆうきゅう, きゅうか, holiday, vacation, days off, 休暇申請, ねんきゅう, きゅうかしんせい, 有給休暇, ゆうきゅうきゅうか) > 代休, leave balance, time off request, 年次有給
sick leave, sick day, 病欠, 病気休暇, 休職 (off sick, sickie, びょうけつ, びょうききゅうか, きゅうしょく) > 傷病手当
parental leave, maternity leave, paternity leave, 育休, 産休, 育児休業 (mat leave, いくきゅう, さんきゅう, いくじきゅうぎょう) > 復職
public holiday, bank holiday, federal holiday, 祝日, 連休 (long weekend, しゅくじつ, れんきゅう) > 休業
out of office, automatic reply, 不在, 自動返信 (ooo, ふざい, じどうへんしん)
shift, rota, roster, work schedule, シフト, 勤務表 (work hours, my hours, きんむひょう, on call) > 出勤, 勤務, deputy
overtime, 残業, 時間外 (ざんぎょう, じかんがい) > 休日出勤
timesheet, time sheet, timecard, 勤怠, タイムカード, 出勤簿 (きんたい, しゅっきんぼ) > 打刻
expenses, expense report, expense claim, reimbursement, 経費, 精算, 立替 (けいひ, せいさん, claim back, 立て替え, たてかえ) > per diem, mileage, 交通費, concur, expensify, 経費精算
business trip, work trip, business travel, 出張 (しゅっちょう, work travel) > 旅費, concur, 出張申請
commute, 通勤 (つうきん) > 定期券
work from home, remote work, wfh, hybrid, 在宅勤務, テレワーク, リモート (在宅, ざいたくきんむ, ざいたく) > 出社
office, workplace, 職場, オフィス, 事務所 (かいしゃ, 会社, しょくば, じむしょ) > 本社
boss, manager, supervisor, 上司 (じょうし) > 課長, 部長
colleague, coworker, co worker, teammate, 同僚 (workmate, どうりょう)
hr, human resources, people team, personnel, 人事, 総務, 労務 (じんじ, そうむ, ろうむ)
client, customer, 取引先, 顧客, クライアント (お客, とりひきさき, こきゃく)
meeting, 会議, 打ち合わせ, 打合せ, ミーティング, 面談 (catch up, sync, mtg, かいぎ, うちあわせ, めんだん, standup, huddle, 打ち合せ) > agenda, 定例, 議題, invitation
one on one, 1on1, 個別面談 (one to one, こべつめんだん)
video call, conference call, online meeting, オンライン会議, web会議, ビデオ通話 (zoom, おんらいんかいぎ, びでおつうわ) > meeting link, meeting id, ミーティングid, microsoft teams, google meet, webex, passcode
zoom, ズーム > meeting id, passcode
meeting notes, 議事録 (ぎじろく, minutes) > action items, recap
presentation, slides, slide deck, プレゼン, スライド, 発表資料 (deck, パワポ, はっぴょうしりょう) > pptx
spreadsheet, 表計算, 集計表 (excel, エクセル, ひょうけいさん, しゅうけいひょう) > xlsx, csv
report, 報告, レポート (ほうこく)
proposal, 提案, 企画 (ていあん, pitch) > statement of work
draft, 下書き, 草案, ドラフト, 原稿 (したがき, げんこう) > revision
conference, convention, summit, symposium, カンファレンス, 学会, 展示会 (expo, trade show, がっかい, てんじかい) > keynote, badge
training, workshop, seminar, webinar, 研修, セミナー, 講習, ウェビナー (けんしゅう, 勉強会, course, こうしゅう, べんきょうかい) > elearning, 受講, compliance, module
certification, qualification, accreditation, 資格, 検定, 認定 (しかく, けんてい, にんてい) > 受験票
offsite, away day, team building, retreat, 社員旅行, 合宿 (しゃいんりょこう, がっしゅく)
office party, work party, holiday party, christmas party, 忘年会, 新年会, 懇親会 (work do, christmas do, ぼうねんかい, しんねんかい, こんしんかい) > 幹事
farewell, leaving drinks, send off, going away party, 送別会, 送別, 歓送迎会 (goodbye, そうべつかい, お別れ会, leaving do, かんそうげいかい) > last day
welcome party, welcome lunch, 歓迎会, 歓送迎会 (かんげいかい, かんそうげいかい)
employee benefits, open enrollment, perks, 福利厚生, benefits enrollment (benefits, ふくりこうせい) > 手当, dental, vision, hsa
年末調整, year end adjustment (年調, ねんまつちょうせい, ねんちょう) > 扶養控除, 保険料控除, 控除証明書, 源泉徴収
part time, アルバイト (バイト, casual, パート, バイト先, パート先, ばいとさき, ぱーとさき) > 時給, シフト
ストレスチェック, stress check > 産業医
通勤手当, 通勤費, commuter benefit (定期代, つうきんてあて, つうきんひ, ていきだい) > 交通費
freelance, contractor, self employed, フリーランス, 業務委託, 副業 (side job, ぎょうむいたく, ふくぎょう) > 報酬, 納品
purchase order, 発注, 注文書 (po, はっちゅう, ちゅうもんしょ) > 納期
nda, non disclosure, confidentiality, 秘密保持 (ひみつほじ)
trade union, labor union, 労働組合, 労組 (union, 組合, ろうどうくみあい, ろうそ, くみあい)
badge, id card, access card, 社員証, 入館証 (しゃいんしょう, にゅうかんしょう)
business card, 名刺 (めいし)
employment contract, 雇用契約, 労働条件 (work contract, こようけいやく, ろうどうじょうけん) > probation, 試用期間
reference letter, letter of recommendation, 推薦状 (referee, すいせんじょう)
employment verification, proof of employment, 就労証明, 在職証明, 勤務証明 (しゅうろうしょうめい, ざいしょくしょうめい, きんむしょうめい)
stock options, rsu, share plan, espp, 持株会, ストックオプション (もちかぶかい) > vesting
internship, intern, work experience, インターン, 実習 (じっしゅう)
project, プロジェクト, 案件 (あんけん) > milestone, kickoff
納期, 納品 (のうき, のうひん, deliverable) > 検収
meeting room, conference room, 会議室 (かいぎしつ)
扶養 (ふよう, dependant, dependent) > 被扶養者
all hands, town hall meeting, 全社会議, 全体会議, 朝礼 (ちょうれい)
`;
