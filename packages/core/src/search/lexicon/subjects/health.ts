/** Doctors, teeth, eyes, medicine, care and grooming. */
export const HEALTH = `
doctor, physician, gp, clinic, medical centre, medical center, medical practice, family medicine, primary care, health centre, 医院, クリニック, 病院, 診療所, 内科 (doc, 医者, いしゃ, おいしゃさん, びょういん, かかりつけ, ないか) > dr, patient, surgery, 診察, 受診, 診療, 来院
hospital, medical center, infirmary, 病院, 医療センター (びょういん) > outpatient, ward, patient, clinic, 外来, 入院, クリニック, 医院
doctors appointment, office visit, consultation, 診察, 受診, 診療 (通院, しんさつ, じゅしん, つういん) > patient, clinic, 再診, 初診, 外来, 来院
admission, inpatient, hospital stay, 入院 (hospitalised, hospitalized, にゅういん) > ward, discharge, 病棟, 面会, 退院
discharge, 退院 (out of hospital, たいいん) > aftercare
surgery, operation, 手術 (op, しゅじゅつ, オペ) > procedure, surgeon, anaesthetic, anesthesia, pre op, 麻酔, 術後
emergency room, emergency department, urgent care, 救急, 急患 (er, a and e, casualty, きゅうきゅう) > ambulance, out of hours, 夜間診療
specialist, consultant, 専門医 > referral, outpatient, 紹介状
referral, 紹介状 (しょうかいじょう) > specialist, 診療情報
telehealth, video consultation, virtual visit, telemedicine, オンライン診療 (online doctor)
dentist, dental, dentistry, 歯科, デンタル, 歯医者 (はいしゃ, しか, 歯医者さん) > hygienist, teeth, filling, oral, 虫歯, 歯石, 口腔
tooth, dental (歯, toothache, 歯痛) > dentist, filling, crown, molar, 歯科, 虫歯
teeth cleaning, hygienist, scale and polish, dental cleaning, dental hygiene, 歯石, 歯のクリーニング (しせき) > prophylaxis, dental, 歯科, 定期検診
filling, cavity, tooth decay, 虫歯, むし歯, 詰め物 (むしば) > dental, composite, root canal, 歯科
crown, root canal, 被せ物, 根管治療, 差し歯 (銀歯) > dental, endodontic, 歯科, セラミック
wisdom tooth, extraction, 親知らず, 抜歯 (tooth out, おやしらず) > oral surgery, 口腔外科
braces, orthodontist, orthodontic, aligner, 矯正, 歯列矯正 (ortho, きょうせい) > retainer, マウスピース
denture, false teeth, 入れ歯, 義歯 (いれば) > implant, インプラント
checkup, check up, health check, physical exam, annual physical, wellness visit, 健康診断, 健診, 検診, 人間ドック (physical, medical, けんしん, けんこうしんだん) > examination, screening, 問診, 受診
screening, 検診, がん検診 (cancer check) > mammogram, cervical, bowel, 精密検査
mammogram, breast screening, マンモグラフィ, 乳がん検診 (マンモ)
smear, pap test, cervical screening, 子宮頸がん, 子宮がん検診 > hpv, 婦人科
colonoscopy, endoscopy, gastroscopy, 内視鏡, 胃カメラ, 大腸カメラ (いかめら) > bowel prep, gastroenterology, バリウム, 消化器
blood test, blood work, bloodwork, lab work, blood draw, 血液検査, 採血 (bloods, labs, さいけつ) > pathology, phlebotomy, lab results, cholesterol
test results, lab results, 検査結果, 健診結果 > patient portal, pathology, 判定, 再検査
x ray, xray, radiology, レントゲン, x線 > 放射線
scan, mri, ct, ultrasound, 超音波, 画像検査 (sonogram, エコー, imaging) > radiology
medicine, medication, prescription, 処方, お薬, 医薬品 (meds, pills, drugs, tablets, script, rx, 薬, くすり, 薬代, しょほうせん) > pharmacy, refill, dose, 薬局, 調剤, 服用
pharmacy, chemist, drugstore, 薬局, ドラッグストア, 調剤 (drug store, やっきょく, 薬屋) > prescription, pharmacist, 処方
refill, repeat prescription, リフィル > pharmacy, medication
vaccine, vaccination, immunisation, immunization, booster, jab, 予防接種, ワクチン, 接種, 注射 (shot, vax, injection, needle, ちゅうしゃ, よぼうせっしゅ) > dose, 予診票
flu, influenza, インフルエンザ (インフル) > vaccine, 予防接種, 学級閉鎖
covid, coronavirus, コロナ > pcr, antigen, 抗原
sick, ill, unwell, illness, 病気, 体調不良 (poorly, crook, びょうき, 具合, 体調) > fever, symptoms, 発熱, 風邪
fever, high temperature, 発熱 (熱, ねつ) > 体温
cough, common cold, sore throat, 風邪 (cold, 咳, かぜ) > fever, 発熱
stomach bug, gastro, norovirus, 胃腸炎, ノロ (tummy bug) > vomiting, diarrhoea, diarrhea, 嘔吐
head lice, nits, lice, アタマジラミ (シラミ)
allergy, allergic, allergen, アレルギー > antihistamine, anaphylaxis, nut free, 除去食
hay fever, hayfever, pollen, 花粉症, 花粉 (かふんしょう) > antihistamine, allergy, 耳鼻
asthma, inhaler, 喘息, ぜんそく, 吸入 (puffer) > respiratory
diabetes, blood sugar, glucose, 糖尿病, 血糖 > insulin, a1c, hba1c
blood pressure, hypertension, 血圧 (bp, けつあつ)
cholesterol, lipid, コレステロール, 脂質 > statin, ldl
cardiologist, cardiology, cardiac, 循環器, 心臓 (heart, heart doctor) > ecg, ekg, 心電図
dermatologist, dermatology, skin clinic, skin check, 皮膚科, 皮フ科 (skin, skin doctor, ひふか) > mole, eczema, rash, acne, 湿疹, アトピー
ent, ear nose and throat, otolaryngology, 耳鼻科, 耳鼻咽喉科 (ear doctor, じびか) > sinus, 中耳炎
hearing test, audiologist, audiology, hearing aid, 補聴器, 聴力 (hearing, ほちょうき)
optician, optometrist, optometry, eye test, eye exam, sight test, eye care, ophthalmologist, 眼科, 視力検査 (eye doctor, eye, 目医者, めいしゃ, がんか) > vision, optical, lenses, 視力, 眼底
glasses, spectacles, eyeglasses, eyewear, 眼鏡, メガネ (specs) > frames, lenses, optician, optical, varifocal, レンズ, フレーム
contact lens, コンタクトレンズ, コンタクト (contacts) > optical, 眼科, ワンデー
cataract, 白内障 > ophthalmology, 眼科
paediatrician, pediatrician, pediatrics, paediatric, 小児科, こどもクリニック (kids doctor, しょうにか) > well child, 乳幼児健診
gynaecologist, gynecologist, obgyn, ob gyn, womens health, 婦人科, 産婦人科, レディースクリニック (gyno, ふじんか) > obstetrics
pregnancy, pregnant, antenatal, prenatal, maternity, 妊娠, 妊婦, マタニティ (にんしん) > midwife, due date, ultrasound, 母子手帳, 産院, 助産
fertility, ivf, 不妊治療, 体外受精 (妊活) > embryo, 採卵
orthopaedic, orthopedic, 整形外科 (bone doctor, せいけいげか) > fracture, knee, hip, 骨折
physio, physiotherapy, physiotherapist, physical therapy, rehab, rehabilitation, リハビリ, 理学療法 (pt) > exercises, 整形外科, 整骨
chiropractor, chiropractic, osteopath, 整体, 整骨院, 接骨院, カイロプラクティック (chiro, せいたい) > adjustment, spinal, 施術, 骨盤
back pain, bad back, lower back, 腰痛, ぎっくり腰 (腰, ようつう) > physio, lumbar, chiropractic, 整体, 整形外科
injury, injured, 怪我, 負傷 (hurt, ケガ) > sprain, fracture, first aid, 骨折, 捻挫
massage, マッサージ, もみほぐし (肩こり) > spa, remedial, deep tissue, 施術, 整体, リラクゼーション
acupuncture, 鍼灸, はり治療 (鍼, しんきゅう) > 施術
podiatrist, podiatry, chiropodist, フットケア (foot doctor) > orthotics
therapist, therapy, counselling, counseling, counsellor, counselor, psychologist, カウンセリング, 心療内科 (shrink, mental health, メンタル) > psychiatry, behavioral health, 精神科
speech therapy, speech pathologist, 言語聴覚, 療育 > occupational therapy
dietitian, nutritionist, 栄養士, 栄養指導 (diet, ダイエット) > 保健指導
treatment, 治療, 施術, 処置 (ちりょう) > therapy
medical bill, patient statement, 医療費, 診療費, 治療費 (doctors bill, hospital bill, 病院代, いりょうひ) > copay, patient balance, explanation of benefits, 自己負担, 診療
health insurance, health plan, medical insurance, health cover, health fund, 健康保険, 医療保険, 健保 (国保, けんこうほけん) > explanation of benefits, deductible, copay, 被保険者
insurance card, member id card, 保険証, 資格確認書 (ほけんしょう) > 被保険者証
sick note, doctors note, medical certificate, fit note, 診断書 (しんだんしょ) > 登園許可
blood donation, give blood, blood drive, donate blood, 献血 (けんけつ) > donor
care home, nursing home, aged care, assisted living, retirement village, 老人ホーム, 介護施設 (old peoples home, 特養) > resident, 入居, 面会
carer, caregiver, home care, home help, 介護, ヘルパー (かいご) > care plan, respite, ケアマネ, デイサービス
care manager, ケアマネージャー, ケアマネジャー, ケアマネ > ケアプラン, 要介護, 地域包括
wheelchair, mobility aid, 車椅子, 車いす (くるまいす) > accessible, 福祉用具
vitamins, supplement, サプリメント, サプリ, ビタミン > protein, プロテイン
haircut, hair cut, hairdresser, barber, hair salon, salon, 美容院, 美容室, ヘアサロン, 理容, 床屋, 散髪 (hair, びよういん, とこや, さんぱつ, 髪, 髪の毛) > stylist, blow dry, trim, カット, スタイリスト, サロン
hair colour, hair color, ヘアカラー, 白髪染め (hair dye, roots, highlights) > salon, balayage, カラー, 美容室
manicure, pedicure, nail salon, ネイル (nails, mani, pedi) > gel, ジェル
facial, beautician, beauty salon, エステ, フェイシャル > spa, lashes, brows, まつげ
waxing, hair removal, 脱毛 (だつもう) > laser
baby checkup, well child, well baby, health visitor, 乳幼児健診, 乳児健診, 歳児健診 (baby check) > pediatrics, paediatric, 保健センター
urine test, urinalysis, 尿検査, 検尿, 検便 (urine sample, stool sample) > specimen
fasting, 絶食 (nil by mouth, ぜっしょく) > 空腹
questionnaire, intake form, medical history, 問診票, 予診票 (もんしんひょう)
urologist, urology, 泌尿器 > prostate, bladder
neurologist, neurology, 神経内科, 脳神経 (migraine, headache, 頭痛)
sleep study, sleep clinic, sleep apnea, sleep apnoea, 無呼吸 (snoring, insomnia, いびき, 不眠) > cpap
oncology, oncologist, cancer, 腫瘍 (癌, chemo) > biopsy, chemotherapy, 抗がん剤
shingles, zoster, 帯状疱疹 > vaccine
chickenpox, chicken pox, varicella, 水ぼうそう, 水痘 (水疱瘡)
measles, mmr, 麻しん, 麻疹 (はしか) > 風しん
painkiller, pain relief, ibuprofen, paracetamol, acetaminophen, 痛み止め, 鎮痛 (いたみどめ)
antibiotic, 抗生物質, 抗生剤 > amoxicillin
whitening, ホワイトニング > dental, 歯科
mouthguard, mouth guard, night guard, retainer, マウスピース
visiting hours, 面会, お見舞い (見舞, おみまい) > ward, 病棟
first aid, cpr, 応急手当, 救命 > aed
`;
