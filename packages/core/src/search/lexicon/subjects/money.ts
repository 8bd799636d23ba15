/** Bills, banks, cards, loans, savings, tax and insurance. */
export const MONEY = `
bill, invoice, statement, 請求, 明細 (せいきゅう, めいさい, 請求書, billed, 請求額, せいきゅうしょ, せいきゅうがく) > amount due, balance, 料金, ご利用額, payment due, direct debit, autopay, 口座振替
cost, price, fee, charge, 料金, 費用, 金額, 値段, 価格 (りょうきん, ひよう, きんがく, ねだん, お金, 代, 料, 費, だい, お代, 代金, かかく, おかね, おだい, だいきん) > amount, total, fare, 合計, 税込, 会費, 請求, 支払
total, amount, 合計, 総額, 金額 (sum, ごうけい, そうがく, きんがく)
pay, payment, 支払, 支払い, 決済, 納付, 入金, paid (spend, しはらい, 払, spent, 払った, はらった, 払う, はらう, のうふ, にゅうきん) > receipt, charged, debit, 引き落とし, 振込, 領収, remittance, amount due
owe, amount due, balance due, outstanding, payable, 請求額, 請求金額, 未払 (せいきゅうがく, せいきゅうきんがく, みばらい, owed, owing, still to pay, left to pay, 残金, ざんきん) > invoice, bill, remaining balance, final payment, 残額
final payment, balance payment, remaining balance, 残金, 残額 (rest of the money, 残りの支払い) > balance due
due date, payment due, 支払期限, 支払期日, 納期限, 支払日 (しはらいきげん, しはらいきじつ, のうきげん, しはらいび) > 振替日
direct debit, autopay, auto pay, automatic payment, standing order, 口座振替, 引き落とし, 引落, 引落し, 自動振替, automatic withdrawal, 自動払込 (ひきおとし, 引き落と, come out, taken out, dd, ach, debit, comes out, auto debit, withdrawn, 引かれ, 落ちる, 引き落とし日, 引落日, こうざふりかえ, じどうふりかえ, じどうはらいこみ, ひきおとしび) > debited, 振替日, will be collected, scheduled payment, payment date, 支払日, 振替
receipt, proof of purchase, tax invoice, payment confirmation, 領収, レシート (りょうしゅうしょ, 領収書, 領収証, りょうしゅう, りょうしゅうしょう) > payment received, paid, thank you for your payment, order total
refund, reimbursement, money back, 返金, 払い戻し, 払戻, 還付 (へんきん, はらいもどし, pay back, 戻ってくる, 返って, get back, paid back, 戻る, お金が戻, かんぷ) > credited, repayment, original payment method, reversal, credit note
rebate, cashback, cash back, キャッシュバック, 還元 (かんげん)
compensation, goodwill, 補償, 賠償 (compo, ほしょう, ばいしょう) > voucher, claim
overdue, arrears, unpaid, past due, late payment, missed payment, 未納, 滞納, 延滞, 未払 (みのう, 払い忘れ, たいのう, えんたい, みばらい, behind on, forgot to pay, 払ってない, 払っていない, 未入金) > final notice, reminder, outstanding, 督促, 再振替, delinquent, お支払いが確認
payment failed, payment declined, card declined, unsuccessful payment, 決済エラー, 振替不能, 残高不足, returned payment, dishonoured (bounced, declined, payment bounced, didnt go through, not go through, 引き落とせ, 落ちなかった, 引き落としできな, 払えな, けっさいえらー, ふりかえふのう, ざんだかぶそく) > insufficient funds, update payment, 再振替, unable to process, could not process, unsuccessful, 決済できません
late fee, late charge, penalty, 延滞金, 遅延損害金, 違約金 (いやくきん, えんたいきん, ちえんそんがいきん)
price increase, price rise, rate increase, price change, 値上げ, 値上, 料金改定, 価格改定, rate change, fee increase, price adjustment (going up, go up, price hike, more expensive, ねあげ, 高くな, gone up, went up, goes up, putting up, price up, dearer, 値上がり, りょうきんかいてい, かかくかいてい) > new price, new rate, increase, adjustment, 改定, new premium, pricing, 新料金
increase, rise, raise, 引き上げ, 増額, 値上 (hike, 上が, 増え, going up, go up, gone up, went up, goes up, あがる, ひきあげ, ぞうがく, ねあげ) > 改定, new rate, new price, adjustment, rent review
decrease, reduction, price drop, 値下げ, 引き下げ, 減額 (go down, cheaper, 下が, ねさげ, 安く, ひきさげ, げんがく)
quote, estimate, quotation, 見積, 見積もり, 見積り (みつもり, 見積書, みつもりしょ) > proposal, 概算, bid
deposit, down payment, 頭金, 手付金, 内金, 前金, 予約金 (あたまきん, てつけきん, うちきん, まえきん, よやくきん, 前払い, まえばらい, upfront) > 申込金
payment plan, 分割払い, 分割 (ぶんかつ, pay later, bnpl, 後払い, ぶんかつばらい, instalment, installment) > klarna, afterpay, affirm, ペイディ
fee, commission, surcharge, 手数料 (てすうりょう)
membership fee, annual fee, subs, 会費, 年会費 (かいひ, dues, ねんかいひ) > 月会費, 部費
split the bill, 割り勘, 立て替え, 立替 (iou, chip in, my share, わりかん, your portion, たてかえ, pay me back, pay back, owe me, 割勘) > owe, 精算, venmo, splitwise, 一人あたり, 1人
bank, banking, credit union, building society, 銀行, 信用金庫 (ぎんこう, 信金, しんようきんこ, しんきん) > 口座, 支店, savings, sort code, ゆうちょ, 信用組合
bank account, checking account, current account, 口座, 普通預金 (こうざ, ふつうよきん) > balance
bank details, account details, sort code, routing number, bsb, iban, 振込先, 口座番号 (ふりこみさき, where to pay, how to pay, 振り込み先, こうざばんごう) > account number, 支店, bacs, payid, bpay, 普通預金, 名義
bank statement, account statement, estatement, 取引明細, 入出金明細 (通帳, とりひきめいさい, つうちょう, statement) > closing balance, e statement
balance, 残高 (ざんだか, how much left, 残り) > available funds, available balance, current balance
transfer, wire, remittance, 振込, 振り込み, 振込み, 送金 (send money, ふりこみ, そうきん, 振り込, 仕送り, sent money, sent me money, 振り込んだ) > payee, 入金, zelle, venmo, bacs, faster payment, payid, osko
money received, direct deposit, payment received, 入金 (paid in, came in, got paid, 振り込まれ, にゅうきん) > credited, deposited
withdrawal, withdraw, atm, 出金, 引き出し (cash machine, cashpoint, 下ろ, しゅっきん, ひきだし, took out, おろした)
cash, 現金 (げんきん)
cheque, 小切手 (こぎって) > check payable
overdraft, overdrawn, insufficient funds, low balance, 残高不足 (ざんだかぶそく)
credit card, クレジットカード, カード (クレカ, cc) > card ending, minimum payment, statement, ご利用明細, visa, mastercard, amex, cardmember, cardholder, jcb
card statement, credit card bill, card bill, カード利用明細, ご利用代金, ご利用明細 (カード代, カードの請求, card payment, visa bill, クレカ代, クレカの請求, カードの引き落とし, カードの支払い, かーどりようめいさい, ごりようだいきん, ごりようめいさい, かーどだい, くれかだい) > minimum payment, statement balance, お支払い金額, 請求額, new balance, closing balance, ご請求金額, 支払金額, 請求予定
amex, american express, アメックス
paypay, ペイペイ, 電子マネー, コード決済 (スマホ決済, でんしまねー, こーどけっさい, すまほけっさい) > 残高
paypal, ペイパル
debit card, bank card, キャッシュカード, デビット
new card, replacement card, 更新カード, 再発行 (こうしんかーど, さいはっこう) > activate, 有効期限
credit limit, 利用限度額, 利用可能枠, 限度額 (りようげんどがく, りようかのうわく, げんどがく)
transaction, card charge, 取引 (とりひき, ご利用, ごりよう) > merchant, 利用通知
fraud, suspicious, unauthorised, unauthorized, unusual activity, 不正利用, 不正 (ふせい, card stolen, dodgy, strange charge, weird charge, scammed, 身に覚え, 怪しい, ふせいりよう) > dispute, 不審, 利用確認, unrecognized, unrecognised, card blocked, 第三者
dispute, chargeback, 異議 (double charged, charged twice, overcharged, 二重請求, にじゅうせいきゅう) > duplicate charge
credit score, credit report, credit rating, 信用情報 (しんようじょうほう)
loan, financing, ローン, 融資, 借入 (debt, 借金, しゃっきん, ゆうし, かりいれ, 奨学金の返済) > repayment, lender, apr, 返済, 金利, 借入残高, 返還
student loan, student finance, hecs, 奨学金 (college loan, uni loan, uni debt) > nelnet, mohela, slc, 返還, 日本学生支援機構
mortgage, home loan, 住宅ローン (house payment, house loan, 家のローン, じゅうたくろーん) > lender, fixed rate, escrow, principal, 返済, 金利, 残高証明, loan servicing, lvr, 返済予定表
fixed rate, fixed term, 固定金利 (fix ends, mortgage deal, fixed deal, こていきんり) > variable rate, svr, product transfer
remortgage, refinance, 借り換え, 借換 (refi, かりかえ) > fixed rate
repayment, pay off, payoff, 返済, 完済 (へんさい, かんさい) > 繰上, 繰り上げ
interest rate, apr, apy, 金利, 利率, 利息 (interest, きんり, りりつ, りそく) > aer, 年利
savings, term deposit, fixed deposit, 貯金, 預金, 積立, 定期預金 (ちょきん, つみたて, cd, nest egg, よきん, ていきよきん) > isa, maturity, interest, 満期, certificate of deposit, apy, saver
investment, portfolio, brokerage, 投資, 証券, 資産運用 (とうし, しょうけん, しさんうんよう) > fund, etf, dividend, nisa, 投資信託, 約定, vanguard, fidelity, schwab, 証券会社
nisa, つみたて投資, 積立投資 (ニーサ, つみたてとうし) > 投資信託, 約定
ideco, 確定拠出年金 (イデコ) > 掛金, 小規模企業共済
stocks, equities (株, かぶ, 株式, shares, かぶしき) > dividend, shareholder, 株主, 約定, 証券
mutual fund, index fund, etf, 投資信託, 投信, ファンド (とうししんたく, とうしん) > nisa, 基準価額
dividend, 配当, 分配金 (はいとう, ぶんぱいきん)
crypto, cryptocurrency, bitcoin, 暗号資産, 仮想通貨 (あんごうしさん, かそうつうか)
exchange rate, foreign currency, travel money, 為替, 両替, 外貨 (forex, りょうがえ, かわせ, がいか)
pension, retirement, superannuation, 401k, 年金, 401 k (super, ねんきん, retirement fund, retirement savings, super fund, retirement plan, workplace pension) > contribution, annuity, ideco, 確定拠出, 定期便, 403b, roth, sipp, 厚生年金, 国民年金, employer match
tax, 税金, 納税, 課税 (ぜいきん, 税, taxman, のうぜい, かぜい) > irs, hmrc, ato, revenue, 税務署, 所得税, 住民税, 1099, w2, self assessment, 申告
tax return, self assessment, tax filing, 確定申告 (taxes, かくていしんこく, do my taxes, 申告) > irs, hmrc, ato, 1040, efile, lodgement, 税務署, 申告書, 控除, turbotax, e tax, mygov
tax refund, tax rebate, 還付金, 還付 (tax back, かんぷ, かんぷきん) > notice of assessment, 国税
tax form, tax document, tax statement, w2, 1099, p60, income statement, 源泉徴収票, 支払調書, w 2, 1098, p45, p11d, payment summary (げんせん, 源泉, group certificate, tax papers, tax docs, tax slip, しはらいちょうしょ) > 源泉徴収, wage and tax
deduction, tax relief, tax deductible, 控除 (write off, こうじょ, 控除のはがき) > 控除証明書, 年末調整
property tax, council tax, council rates, rates notice, land tax, 固定資産税, real estate tax (rates, こていしさんぜい, house tax, 家の税金) > assessor, assessment, 納税通知, treasurer, parcel number, 都市計画税
resident tax, 住民税, 市民税, 区民税, 県民税 (じゅうみんぜい, しみんぜい, くみんぜい, けんみんぜい) > 納税通知, 特別徴収
sales tax, vat, gst, 消費税 (しょうひぜい) > 税込
ふるさと納税, 寄附金受領証明書, hometown tax (ふるさとのうぜい) > 返礼品, ワンストップ, 寄附, さとふる, ふるなび, ふるさとチョイス
cpa, tax agent, tax preparer, bookkeeper, 税理士, 会計士, 会計事務所, tax adviser, tax advisor, chartered accountant (tax guy, ぜいりし, accounting, かいけいし, かいけいじむしょ, accountant) > tax return, 申告, tax organizer, engagement letter
national insurance, 国民年金, 国民健康保険, 社会保険料 (こくみんねんきん, こくみんけんこうほけん) > 保険料, 納付
no claims bonus, no claims discount, ncd, ncb, 等級 (とうきゅう)
proof of insurance, insurance card, insurance id card, certificate of insurance, 保険証券 > id cards, declarations
financial adviser, financial advisor, financial planner, ファイナンシャルプランナー (fp) > wealth
insurance, insurer, 保険, 共済 (cover, coverage, policy, ほけん, assurance, insured, 保険屋, 保険会社, きょうさい, ほけんや, ほけんがいしゃ) > premium, policyholder, policy number, 損保, 補償, 証券番号, underwriter, declarations, geico, allstate, state farm, aviva
premium, 保険料, 掛金, 掛け金 (ほけんりょう, 保険代, insurance cost, insurance payment, insurance bill, かけきん, ほけんだい)
policy number, policy document, policy schedule, 証券番号, 保険証券 (しょうけんばんごう, ほけんしょうけん) > declarations
claim, insurance claim, 保険金, 給付金 (payout, 保険請求, 保険がおり, ほけんきん, きゅうふきん, ほけんせいきゅう) > adjuster, assessor, excess, deductible, 事故受付, claim number, settlement, loss adjuster
excess, deductible, copay, out of pocket, 免責, 自己負担 (gap, めんせき, じこふたん)
home insurance, house insurance, homeowners insurance, contents insurance, buildings insurance, renters insurance, 火災保険, 家財保険, 地震保険, homeowners policy, renters policy, home and contents, buildings and contents (家の保険, かさいほけん, かざいほけん, じしんほけん) > dwelling, premium, policy, ho 3, ho 4, personal property
life insurance, life cover, life assurance, term life, 生命保険 (生保, せいめいほけん, せいほ, 死亡保険) > beneficiary, 受取人, 終身, death benefit, 死亡保障
控除証明書, 保険料控除 (控除のはがき, こうじょしょうめいしょ) > 年末調整, 確定申告
donation, donate, charity, contribution, 寄付, 寄附, 募金 (きふ, tithe, ぼきん) > donor, gift aid, 支援金, tax deductible, pledge
fundraiser, fundraising, sponsor, crowdfunding, クラウドファンディング, 募金 (クラファン, ぼきん) > donate, pledge
points, rewards, loyalty, ポイント (ポイ活, ぽいかつ) > redeem, miles, 失効, 付与, avios
gift card, gift voucher, gift certificate, store credit, ギフトカード, 商品券, ギフト券 (しょうひんけん, ぎふとけん) > redeem, egift, アマギフ
top up, topup, recharge, reload, チャージ > prepaid, 電子マネー, 残高
budget, 予算, 家計 (よさん)
pocket money, お小遣い, おこづかい (小遣い, allowance) > お年玉
payment method, billing details, card details, 支払方法, 支払い方法, 決済方法 (しはらいほうほう, けっさいほうほう) > card ending
payment slip, 払込票, 納付書, 振込用紙, コンビニ払い (のうふしょ, 払込用紙, 振込票, はらいこみひょう, ふりこみようし, こんびにばらい, はらいこみようし, ふりこみひょう)
card expiry, card expiring, card expired (カードの期限, カードの有効期限) > update payment, replacement card, 更新カード
minimum payment, minimum due, minimum repayment (least i can pay)
annual fee, 年会費 (card fee, yearly fee, ねんかいひ)
medical expenses, 医療費控除, 医療費通知, 医療費のお知らせ (いりょうひこうじょ, いりょうひつうち, いりょうひのおしらせ) > 確定申告
hsa, fsa, health savings, flexible spending > reimbursement
dental insurance, dental plan, dental cover > explanation of benefits
income protection, disability insurance, critical illness, 就業不能, がん保険 (しゅうぎょうふのう, がんほけん)
学資保険, college fund, college savings, education savings (がくしほけん) > 529, 満期
maturity, 満期 (まんき) > term deposit, 定期預金
debt collection, collection agency, final notice, final demand, 督促, 催促 (とくそく, さいそく) > overdue
gratuity, チップ (tip) > service charge
ebill, paperless, web明細, 電子明細 (でんしめいさい) > statement
`;
