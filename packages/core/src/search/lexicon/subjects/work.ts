/** Jobs, pay, leave and meetings. */
export const WORK = `
job, position, role, employment, vacancy, 仕事, 求人 (work, しごと) > career, hiring, 採用, 勤務
job application, job search, 応募, 転職, 就職 (job hunting, 就活, てんしょく) > candidate, recruiter, interview, 選考, エントリー
resume, cv, curriculum vitae, 履歴書, 職務経歴書 (りれきしょ) > cover letter
interview, 面接 (めんせつ) > candidate, hiring manager, recruiter, 選考, 面談
job offer, offer letter, offer of employment, 内定, 採用通知 (ないてい) > start date, salary, 労働条件, 入社
recruiter, recruitment, headhunter, talent acquisition, 採用担当, 転職エージェント > スカウト
onboarding, induction, orientation, new starter, new hire, 入社 (first day, new job, にゅうしゃ) > start date
resign, resignation, 退職, 辞職 (quit, leaving, たいしょく, 辞め) > last day, notice period, 最終出社
redundancy, layoff, laid off, severance, 解雇 (fired, sacked, リストラ, クビ) > 退職金
salary, wage, payroll, 給料, 給与, 賃金 (pay, payday, income, きゅうりょう, 年収, 手取り, バイト代) > payslip, net pay, 支給
payslip, pay slip, pay stub, paystub, paycheck, pay statement, earnings statement, pay advice, 給与明細, 給料明細 (wage slip, paycheque) > payroll, net pay
pay rise, pay raise, salary increase, salary review, merit increase, 昇給, 給与改定 (raise, 賃上げ) > compensation
bonus, ボーナス, 賞与 (しょうよ) > incentive
promotion, promoted, 昇進, 昇格 (しょうしん) > 辞令
異動, 転勤, secondment, reassignment (job transfer, いどう, てんきん) > 辞令, 赴任, 配属
performance review, appraisal, annual review, 人事評価, 評価面談, 人事考課 > self assessment, objectives, 目標設定
annual leave, time off, day off, pto, leave request, vacation request, holiday request, 有給, 有休, 休暇, 年休 (leave, 休み, ゆうきゅう, きゅうか) > 代休
sick leave, sick day, 病欠, 病気休暇, 休職 (off sick, sickie) > 傷病手当
parental leave, maternity leave, paternity leave, 育休, 産休, 育児休業 (mat leave, いくきゅう) > 復職
public holiday, bank holiday, federal holiday, 祝日, 連休 (long weekend, しゅくじつ) > 休業
out of office, automatic reply, 不在, 自動返信 (ooo)
shift, rota, roster, work schedule, シフト, 勤務表 > 出勤
overtime, 残業, 時間外 (ざんぎょう) > 休日出勤
timesheet, time sheet, timecard, 勤怠, タイムカード, 出勤簿 (きんたい) > 打刻
expenses, expense report, expense claim, reimbursement, 経費, 精算, 立替 (けいひ, せいさん) > per diem, mileage, 交通費
business trip, work trip, business travel, 出張 (しゅっちょう) > 旅費
commute, 通勤 (つうきん) > 定期券
work from home, remote work, wfh, hybrid, 在宅勤務, テレワーク, リモート (在宅) > 出社
office, workplace, 会社, 職場, オフィス, 事務所 (かいしゃ) > 本社
boss, manager, supervisor, 上司 (じょうし) > 課長, 部長
colleague, coworker, co worker, teammate, 同僚 (workmate, どうりょう)
hr, human resources, people team, personnel, 人事, 総務, 労務 (じんじ)
client, customer, 取引先, 顧客, クライアント (お客)
meeting, 会議, 打ち合わせ, 打合せ, ミーティング, 面談 (catch up, sync, mtg, かいぎ, うちあわせ) > agenda, 定例, 議題
one on one, 1on1, 個別面談 (one to one)
video call, conference call, online meeting, オンライン会議, web会議, ビデオ通話 (zoom) > meeting link, meeting id, ミーティングid
meeting notes, 議事録 (ぎじろく, minutes) > action items, recap
presentation, slides, slide deck, プレゼン, スライド, 発表資料 (deck, パワポ) > pptx
spreadsheet, 表計算, 集計表 (excel, エクセル) > xlsx, csv
report, 報告, レポート (ほうこく)
proposal, pitch, 提案, 企画 (ていあん) > statement of work
draft, 下書き, 草案, ドラフト, 原稿 > revision
conference, convention, summit, symposium, カンファレンス, 学会, 展示会 (expo, trade show) > keynote, badge
training, workshop, seminar, webinar, 研修, セミナー, 講習, ウェビナー (けんしゅう, 勉強会) > elearning, 受講
certification, qualification, accreditation, 資格, 検定, 認定 (しかく) > 受験票
offsite, away day, team building, retreat, 社員旅行, 合宿
office party, work party, holiday party, christmas party, 忘年会, 新年会, 懇親会 (work do, christmas do, ぼうねんかい) > 幹事
farewell, leaving drinks, send off, going away party, 送別会, 送別, 歓送迎会 (goodbye, そうべつかい, お別れ会, leaving do) > last day
welcome party, welcome lunch, 歓迎会, 歓送迎会 (かんげいかい)
employee benefits, open enrollment, perks, 福利厚生 (benefits) > 手当
年末調整, year end adjustment (年調, ねんまつちょうせい) > 扶養控除, 保険料控除, 控除証明書, 源泉徴収
part time, アルバイト (バイト, casual, パート) > 時給, シフト
freelance, contractor, self employed, フリーランス, 業務委託, 副業 (side job) > 報酬, 納品
purchase order, 発注, 注文書 (po, はっちゅう) > 納期
nda, non disclosure, confidentiality, 秘密保持
trade union, labor union, 労働組合, 労組 (union, 組合)
badge, id card, access card, 社員証, 入館証
business card, 名刺 (めいし)
employment contract, 雇用契約, 労働条件 (work contract) > probation, 試用期間
reference letter, letter of recommendation, 推薦状 (referee)
employment verification, proof of employment, 就労証明, 在職証明, 勤務証明
stock options, rsu, share plan, espp, 持株会, ストックオプション > vesting
internship, intern, work experience, インターン, 実習
project, プロジェクト, 案件 > milestone, kickoff
納期, 納品, deliverable (のうき, のうひん) > 検収
meeting room, conference room, 会議室
dependant, dependent, 扶養 (ふよう) > 被扶養者
`;
