/** Animals at home. */
export const PETS = `
vet, veterinarian, veterinary, animal hospital, animal clinic, pet hospital, pet clinic, 獣医, 動物病院, どうぶつ病院, 動物クリニック, ペットクリニック, アニマルクリニック (どうぶつびょういん, じゅうい) > booster, vaccination, flea, worming, microchip, rabies, 狂犬病, フィラリア
pet, ペット (animal, 動物) > dog, cat, veterinary, 犬, 猫
dog, puppy, canine, 犬, わんちゃん (pup, doggy, pooch, いぬ, わんこ, 愛犬, 子犬) > pet, veterinary, rabies, kennel, ドッグ, 狂犬病, ペット, 動物病院
cat, kitten, feline, 猫, ねこ (kitty, にゃんこ, 愛猫, 子猫) > pet, veterinary, litter, キャット, ペット, 動物病院
rabbit, bunny, guinea pig, hamster, うさぎ, ハムスター > pet, 小動物
aquarium, fish tank, goldfish, 水槽, 金魚, 熱帯魚
parrot, budgie, parakeet, インコ, 小鳥 (bird, 鳥)
horse, pony, equestrian, riding lesson, 乗馬 (馬) > stables, farrier
rabies, 狂犬病 (きょうけんびょう) > vaccination, 予防注射, 注射済票
pet vaccination, booster, 混合ワクチン (dog shots, cat shots, dog jabs, cat jabs, puppy shots) > rabies, distemper, bordetella, kennel cough, dhpp, fvrcp, 狂犬病
flea, tick, ノミダニ, マダニ (ノミ, ダニ) > parasite, 駆虫, 予防薬
worming, deworming, wormer, heartworm, フィラリア, 駆虫 (worms) > parasite, 予防薬
neuter, spay, desex, castration, 去勢, 避妊手術 (snip, きょせい) > veterinary
microchip, マイクロチップ (chip)
groomer, grooming, トリミング, トリマー, ペットサロン (dog wash, dog haircut, 犬の美容院, 犬のカット) > nail trim, シャンプー, 爪切り
kennel, cattery, pet boarding, dog boarding, pet hotel, pet resort, ペットホテル (dog hotel, doggy daycare) > boarding, お預かり
pet sitter, dog walker, dog sitter, cat sitter, dog walking, ペットシッター, 散歩代行 (散歩)
dog training, puppy class, puppy school, obedience, しつけ教室 (しつけ) > トレーナー
pet food, dog food, cat food, kibble, ペットフード, ドッグフード, キャットフード (餌, えさ, カリカリ) > treats, 療法食, フード
cat litter, litter, 猫砂, ペットシーツ (kitty litter)
leash, collar, harness, 首輪, ハーネス (リード)
pet insurance, pet cover, ペット保険, どうぶつ保険 > claim, veterinary
dog licence, dog license, pet license, pet registration, dog registration, 鑑札, 犬の登録
animal shelter, humane society, animal rescue, adoption, 保護犬, 保護猫, 里親, 譲渡会 (shelter, rescue) > foster
pet medication, flea treatment, 予防薬 (dog medicine, cat medicine, dog pills, 犬の薬, 猫の薬) > heartworm, worming, veterinary, フィラリア, 動物病院
dog park, dog run, ドッグラン
breeder, ブリーダー > puppy, kitten
pet store, pet shop, pet supplies, ペットショップ, ペット用品
`;
