/** Bills, banks, cards, loans, savings, tax and insurance. */
export const MONEY = `
bill, invoice, statement, 請求, 明細 (せいきゅう, めいさい, 請求書) > amount due, balance, 料金, ご利用額
cost, price, fee, charge, 料金, 費用, 金額, 値段, 価格, 代金 (りょうきん, ひよう, きんがく, ねだん, お金) > amount, total, fare, 合計, 税込, 会費
total, amount, 合計, 総額, 金額 (sum, ごうけい)
pay, payment, 支払, 支払い, 決済, 納付, 入金 (spend, しはらい, 払) > receipt, charged, debit, 引き落とし, 振込, 領収
owe, amount due, balance due, outstanding, payable, 請求額, 請求金額, 未払 > invoice, bill
due date, payment due, 支払期限, 支払期日, 納期限, 支払日 > 振替日
direct debit, autopay, auto pay, automatic payment, standing order, 口座振替, 引き落とし, 引落, 引落し, 自動振替 (ひきおとし, 引き落と, come out, taken out) > debited, 振替日
receipt, proof of purchase, tax invoice, payment confirmation, 領収, レシート (りょうしゅうしょ, 領収書, 領収証) > payment received, paid
refund, reimbursement, money back, 返金, 払い戻し, 払戻, 還付 (へんきん, はらいもどし, pay back, 戻ってくる, 返って) > credited, repayment, original payment method
rebate, cashback, cash back, キャッシュバック, 還元
compensation, goodwill, 補償, 賠償 (compo, ほしょう) > voucher, claim
overdue, arrears, unpaid, past due, late payment, missed payment, 未納, 滞納, 延滞, 未払 (みのう, 払い忘れ) > final notice, reminder, outstanding, 督促, 再振替
payment failed, payment declined, card declined, unsuccessful payment, 決済エラー, 振替不能, 残高不足 (bounced, declined) > insufficient funds, update payment, 再振替
late fee, late charge, penalty, 延滞金, 遅延損害金, 違約金 (いやくきん)
price increase, price rise, rate increase, price change, 値上げ, 値上, 料金改定, 価格改定 (going up, go up, price hike, more expensive, ねあげ, 高くな) > new price, new rate, increase, adjustment, 改定
increase, rise, raise, 引き上げ, 増額, 値上 (hike, 上が, 増え) > 改定
decrease, reduction, price drop, 値下げ, 引き下げ, 減額 (go down, cheaper, 下が, ねさげ, 安く)
quote, estimate, quotation, 見積, 見積もり, 見積り (みつもり) > proposal, 概算
deposit, down payment, 頭金, 手付金, 内金, 前金, 予約金 (あたまきん)
instalment, installment, payment plan, 分割払い, 分割 (ぶんかつ) > リボ
fee, commission, surcharge, 手数料 (てすうりょう)
membership fee, annual fee, subs, 会費, 年会費 (かいひ, dues) > 月会費, 部費
split the bill, 割り勘, 立て替え, 立替 (iou, chip in, my share, わりかん, your portion) > owe, 精算
bank, banking, credit union, building society, 銀行, 信用金庫 (ぎんこう, 信金) > 口座, 支店
bank account, checking account, current account, 口座, 普通預金 (こうざ) > balance
bank details, account details, sort code, routing number, bsb, iban, 振込先, 口座番号 (ふりこみさき) > account number, 支店
bank statement, account statement, estatement, 取引明細, 入出金明細 (通帳) > closing balance
balance, 残高 (ざんだか) > available funds
transfer, wire, remittance, 振込, 振り込み, 振込み, 送金 (send money, ふりこみ, そうきん, 振り込, 仕送り) > payee, 入金
withdrawal, withdraw, atm, 出金, 引き出し (cash machine, cashpoint, 下ろ)
cash, 現金 (げんきん)
cheque, 小切手 > check payable
overdraft, overdrawn, insufficient funds, low balance, 残高不足
credit card, クレジットカード, カード (クレカ) > card ending, minimum payment, statement, ご利用明細
card statement, credit card bill, card bill, カード利用明細, ご利用代金, ご利用明細 (カード代, カードの請求) > minimum payment, statement balance, お支払い金額, 請求額
debit card, bank card, キャッシュカード, デビット
new card, replacement card, 更新カード, 再発行 > activate, 有効期限
credit limit, 利用限度額, 利用可能枠, 限度額
transaction, card charge, 取引 (とりひき, ご利用) > merchant, 利用通知
fraud, suspicious, unauthorised, unauthorized, unusual activity, 不正利用, 不正 (ふせい) > dispute, 不審, 利用確認
dispute, chargeback, 異議 (double charged, charged twice, overcharged, 二重請求) > duplicate charge
credit score, credit report, credit rating, 信用情報
loan, financing, ローン, 融資, 借入 (debt, 借金, しゃっきん) > repayment, lender, apr, 返済, 金利
mortgage, home loan, 住宅ローン (house payment) > lender, fixed rate, escrow, principal, 返済, 金利, 残高証明
remortgage, refinance, 借り換え, 借換 (refi) > fixed rate
repayment, pay off, payoff, 返済, 完済 (へんさい) > 繰上, 繰り上げ
interest rate, apr, apy, 金利, 利率, 利息 (interest, きんり)
savings, term deposit, fixed deposit, 貯金, 預金, 積立, 定期預金 (ちょきん, つみたて) > isa, maturity, interest, 満期
investment, portfolio, brokerage, 投資, 証券, 資産運用 (とうし) > fund, etf, dividend, nisa, 投資信託, 約定
stocks, equities (株, かぶ, 株式, shares) > dividend, shareholder, 株主, 約定, 証券
mutual fund, index fund, etf, 投資信託, 投信, ファンド > nisa, 基準価額
dividend, 配当, 分配金 (はいとう) > distribution
crypto, cryptocurrency, bitcoin, 暗号資産, 仮想通貨
exchange rate, foreign currency, travel money, 為替, 両替, 外貨 (forex, りょうがえ)
pension, retirement, superannuation, 401k, 年金 (super, ねんきん) > contribution, annuity, ira, ideco, 確定拠出, 定期便
tax, 税金, 納税, 課税 (ぜいきん, 税) > irs, hmrc, ato, revenue, 税務署, 所得税, 住民税
tax return, self assessment, tax filing, 確定申告 (taxes, かくていしんこく) > irs, hmrc, ato, 1040, efile, lodgement, 税務署, 申告書, 控除
tax refund, tax rebate, 還付金, 還付 (tax back, かんぷ) > notice of assessment, 国税
tax form, tax document, tax statement, w2, 1099, p60, income statement, 源泉徴収票, 支払調書 (げんせん, 源泉, group certificate) > 源泉徴収
deduction, tax relief, tax deductible, 控除 (write off, こうじょ) > 控除証明書
property tax, council tax, council rates, rates notice, land tax, 固定資産税 (rates, こていしさんぜい) > assessor, assessment, 納税通知
resident tax, 住民税, 市民税, 区民税, 県民税 (じゅうみんぜい) > 納税通知, 特別徴収
sales tax, vat, gst, 消費税 (しょうひぜい) > 税込
ふるさと納税, 寄附金受領証明書, hometown tax (ふるさとのうぜい) > 返礼品, ワンストップ, 寄附
accountant, cpa, tax agent, tax preparer, bookkeeper, 税理士, 会計士, 会計事務所 (tax guy, ぜいりし, accounting) > tax return, 申告
financial adviser, financial advisor, financial planner, ファイナンシャルプランナー (fp) > wealth
insurance, insurer, 保険, 共済 (cover, coverage, policy, ほけん, assurance) > premium, policyholder, policy number, insured, 損保, 補償, 証券番号
premium, 保険料, 掛金, 掛け金 (ほけんりょう)
policy number, policy document, policy schedule, 証券番号, 保険証券 > declarations
claim, insurance claim, 保険金, 給付金 (payout) > adjuster, assessor, excess, deductible, 事故受付
excess, deductible, copay, out of pocket, 免責, 自己負担 (gap)
home insurance, house insurance, homeowners insurance, contents insurance, buildings insurance, renters insurance, 火災保険, 家財保険, 地震保険 > dwelling, premium, policy
life insurance, life cover, life assurance, term life, 生命保険 (生保, せいめいほけん) > beneficiary, 受取人, 終身
donation, donate, charity, contribution, 寄付, 寄附, 募金 (きふ) > donor, gift aid, 支援金
fundraiser, fundraising, sponsor, crowdfunding, クラウドファンディング, 募金 (クラファン) > donate, pledge
points, rewards, loyalty, ポイント (ポイ活) > redeem, miles, 失効, 付与
gift card, gift voucher, gift certificate, store credit, ギフトカード, 商品券, ギフト券 > redeem
top up, topup, recharge, reload, チャージ > prepaid, 電子マネー, 残高
budget, 予算, 家計 (よさん)
pocket money, allowance, お小遣い, おこづかい (小遣い) > お年玉
payment method, billing details, card details, 支払方法, 支払い方法, 決済方法 > card ending
payment slip, 払込票, 納付書, 振込用紙, コンビニ払い (のうふしょ)
medical expenses, 医療費控除, 医療費通知, 医療費のお知らせ > 確定申告
hsa, fsa, health savings, flexible spending > reimbursement
dental insurance, dental plan, dental cover > explanation of benefits
income protection, disability insurance, critical illness, 就業不能, がん保険
学資保険, college fund, college savings, education savings (がくしほけん) > 529, 満期
maturity, 満期 (まんき) > term deposit, 定期預金
debt collection, collection agency, final notice, final demand, 督促, 催促 (とくそく) > overdue
gratuity, チップ (tip) > service charge
ebill, paperless, web明細, 電子明細 > statement
`;
